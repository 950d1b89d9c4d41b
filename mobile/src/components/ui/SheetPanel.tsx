import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { IconButton } from './IconButton';
import {
  IsInsideSheetContext,
  SHEET_ANIMATION_DURATION_MS,
  type SheetContent,
  type SheetPresentation,
} from './sheetContext';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';

const ANIMATION_CONFIG = {
  duration: SHEET_ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const TOP_MARGIN = 16;
/** Leaves horizontal drags to sliders and chip rows. */
const PAN_THRESHOLDS: [number, number] = [-10, 10];

export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
  isOpen,
  isTopmost,
}: SheetContent & SheetPresentation): ReactElement {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + TOP_MARGIN;
  const maxHeight = useWindowDimensions().height - topInset;
  const sheetRef = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  const naturalHeight = headerHeight + contentHeight + (footer ? footerHeight : 0);
  // A snap point must be positive, and naturalHeight can be 0 before layout.
  const snapPoint = isFullHeight || naturalHeight > maxHeight ? '100%' : Math.max(naturalHeight, 1);
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
    // isOpen is still true after a swipe when the owner ignored onClose.
    else if (swipeCloseCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCloseCount]);

  useAndroidBackButton(isTopmost, onClose);

  function handleSwipeClose(): void {
    if (!isOpen) return;
    onClose();
    setSwipeCloseCount((count) => count + 1);
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 overflow-hidden ${isOpen ? '' : 'pointer-events-none'}`}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="flex-1 bg-backdrop"
          onPress={() => onClose()}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={topInset}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        activeOffsetY={PAN_THRESHOLDS}
        failOffsetX={PAN_THRESHOLDS}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={null}
        onClose={handleSwipeClose}
      >
        <IsInsideSheetContext value>
          <View className="flex-1 rounded-t-sheet bg-surface">
            <View
              className="px-4 pb-1 pt-2"
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
            >
              <View className="h-[5px] w-10 self-center rounded-full bg-border" />
              <View className="mt-1.5 flex-row items-center gap-3">
                <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
            <SheetScrollView
              bottomInset={footer ? 0 : insets.bottom}
              onContentHeightChange={setContentHeight}
            >
              {children}
            </SheetScrollView>
            {footer ? <Footer onHeightChange={setFooterHeight}>{footer}</Footer> : null}
          </View>
        </IsInsideSheetContext>
      </BottomSheet>
    </View>
  );
}
