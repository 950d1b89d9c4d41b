import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Space under the focused input for its hint or error. */
const INPUT_MARGIN = 32;
const BOTTOM_PADDING = 20;

interface SheetScrollViewProps {
  children: ReactNode;
  /** Added under the content, which scrolls behind the home indicator. */
  bottomInset: number;
  onContentHeightChange: (height: number) => void;
}

export function SheetScrollView({
  children,
  bottomInset,
  onContentHeightChange,
}: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // BottomSheet shrinks a tall sheet to fit above the keyboard, but does not scroll its content.
  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height + INPUT_MARGIN - layout.height),
          animated: false,
        }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        className="gap-4 px-4 pt-2"
        style={{ paddingBottom: BOTTOM_PADDING + bottomInset }}
        onLayout={(event) => onContentHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
