import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../components/LightStatusBar';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { IconButton, Text } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { PhotoPager } from './PhotoPager';
import { ZoomableView } from './ZoomableView';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoKeys, initialIndex } = route.params;
  const photoCount = photoKeys.length;
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function showAdjacentPhoto(step: 1 | -1): void {
    const index = (currentIndex + step + photoCount) % photoCount;
    setZoomedIndex(null);
    setCurrentIndex(index);
    pagerRef.current?.scrollTo({ index, animated: false });
  }

  return (
    <View className="flex-1 bg-photo-backdrop">
      <LightStatusBar />
      <PhotoPager
        ref={pagerRef}
        photoKeys={photoKeys}
        width={width}
        height={height}
        initialIndex={initialIndex}
        isSwipeEnabled={zoomedIndex === null}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photoKey, index) => (
          <ZoomableView
            viewport={{ width, height }}
            isZoomed={index === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
          >
            <StoredPhoto
              photoKey={photoKey}
              size="full"
              label={`Photo ${index + 1} of ${photoCount}`}
              contentFit="contain"
              className="flex-1"
            />
          </ZoomableView>
        )}
      />
      <View className="absolute left-4 mt-2" style={{ top: insets.top }}>
        <IconButton
          icon="close"
          label="Close"
          variant="scrim"
          onPress={() => navigation.goBack()}
        />
      </View>
      {photoCount > 1 && (
        <View
          className="absolute mb-4 flex-row items-center gap-2 self-center rounded-full bg-scrim"
          style={{ bottom: insets.bottom }}
        >
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            variant="plain"
            color="on-photo"
            onPress={() => showAdjacentPhoto(-1)}
          />
          <Text
            variant="label"
            color="on-photo"
            aria-live="polite"
            className="min-w-14 text-center"
          >
            {currentIndex + 1} of {photoCount}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            variant="plain"
            color="on-photo"
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      )}
    </View>
  );
}
