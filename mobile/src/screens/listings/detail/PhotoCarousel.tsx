import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '../../../components/StoredPhoto';
import { PressableArea, Tag } from '../../../components/ui';
import { PhotoPager } from './PhotoPager';

/** Keeps the photo from dimming at the start of a swipe. */
const PRESS_FEEDBACK_DELAY_MS = 150;

interface PhotoCarouselProps {
  photoKeys: string[];
  width: number;
  height: number;
}

export function PhotoCarousel({ photoKeys, ...size }: PhotoCarouselProps): ReactElement {
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View className="bg-fill">
      <PhotoPager
        {...size}
        photoKeys={photoKeys}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photoKey, index) => (
          <PressableArea
            role="button"
            label={`Open photo ${index + 1} of ${photoKeys.length}`}
            unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index })}
            className="flex-1"
          >
            <StoredPhoto photoKey={photoKey} size="full" className="flex-1" />
          </PressableArea>
        )}
      />
      {photoKeys.length > 1 && (
        <Tag
          tone="scrim"
          label={`${currentIndex + 1} / ${photoKeys.length}`}
          className="pointer-events-none absolute bottom-10 right-4"
        />
      )}
    </View>
  );
}
