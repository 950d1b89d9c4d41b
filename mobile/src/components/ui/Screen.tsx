import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { useTabBarInset } from './useTabBarInset';

const BACKGROUND_CLASSES = { background: 'bg-background', surface: 'bg-surface' };
/** Space under the caret for the rest of the focused field and its error. */
const CARET_MARGIN = 56;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** A padded column that stays above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the children in a column with a 16 pt margin. Otherwise they have no margin. */
  isScrollable?: boolean;
  /** Draws under the status bar with no margin, for a photo, map or gradient. */
  isFullBleed?: boolean;
  /** Forms use `surface`. */
  background?: keyof typeof BACKGROUND_CLASSES;
  /** Layout classes for the view that holds the children, such as `gap-3`. */
  className?: string;
  scrollRef?: Ref<ComponentRef<typeof KeyboardAwareScrollView>>;
}

/** A screen that is not `isScrollable` pads its list with `useListPadding()`. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  isFullBleed = false,
  background = 'background',
  className = '',
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const bottomInset = hasFooter ? 0 : insets.bottom;

  function renderScrollableBody(): ReactElement {
    return (
      <>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={CARET_MARGIN + (hasFooter ? footerHeight - insets.bottom : 0)}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: isTab ? tabBarInset : bottomInset }}
        >
          <View className={`grow ${isFullBleed ? '' : 'px-4 pb-4 pt-1'} ${className}`}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        {hasFooter && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
          </KeyboardStickyView>
        )}
      </>
    );
  }

  function renderFixedBody(): ReactElement {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isTab}
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className={`flex-1 ${className}`}>{children}</View>
        {hasFooter && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View
      className={`flex-1 ${BACKGROUND_CLASSES[background]}`}
      style={{
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header}
      {isScrollable ? renderScrollableBody() : renderFixedBody()}
    </View>
  );
}
