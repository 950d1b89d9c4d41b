import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from './toastContext';
import { useIsScreenFocused } from './useIsScreenFocused';

interface FooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** The action bar of a Screen or Sheet. Toasts appear above it. */
export function Footer({ children, onHeightChange }: FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const toastController = useContext(ToastContext);
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && height > 0) return toastController?.registerFooter(height);
  }, [toastController, isFocused, height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }

  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
      onLayout={handleLayout}
    >
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
