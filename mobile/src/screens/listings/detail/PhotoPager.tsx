import type { ReactElement, Ref } from 'react';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const SWIPE_THRESHOLD = 10;
const BACK_SWIPE_EDGE_WIDTH = 24;
/** The current photo and its neighbours, so that opening a listing does not download every photo. */
const MOUNTED_PHOTO_COUNT = 3;

/** Leaves vertical drags to the scroll view, the left edge to navigation, and pinches to zoom. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .hitSlop({ left: -BACK_SWIPE_EDGE_WIDTH })
    .maxPointers(1);
}

interface PhotoPagerProps {
  photoKeys: string[];
  width: number;
  height: number;
  initialIndex?: number;
  isSwipeEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoKey: string, index: number) => ReactElement;
  ref?: Ref<CarouselRef>;
}

export function PhotoPager({
  photoKeys,
  width,
  height,
  initialIndex = 0,
  isSwipeEnabled = true,
  onIndexChange,
  renderPhoto,
  ref,
}: PhotoPagerProps): ReactElement {
  return (
    <Carousel
      ref={ref}
      data={photoKeys}
      keyExtractor={(photoKey) => photoKey}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      style={{ width, height }}
      itemSize={width}
      defaultIndex={initialIndex}
      loop={false}
      overscrollEnabled={false}
      scrollEnabled={isSwipeEnabled && photoKeys.length > 1}
      renderWindowSize={MOUNTED_PHOTO_COUNT}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={onIndexChange}
    />
  );
}
