import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from './useToastClearance';

interface FooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** The action bar of a Screen or Sheet. Toasts appear above it. */
export function Footer({ children, onHeightChange }: FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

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
