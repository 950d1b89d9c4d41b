import type { Coordinates, Listing } from '@barsati/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PreviewCard } from './PreviewCard';

/** With each item's own padding, this makes the 16 pt screen margin. */
const LIST_PADDING = 12;
const NEXT_CARD_VISIBLE_WIDTH = 24;

interface PreviewCarouselProps {
  listings: Listing[];
  center: Coordinates;
}

/** The cards of the listings at the selected point. */
export function PreviewCarousel({ listings, center }: PreviewCarouselProps): ReactElement {
  const fullWidth = useWindowDimensions().width - 2 * LIST_PADDING;
  const itemWidth = listings.length > 1 ? fullWidth - NEXT_CARD_VISIBLE_WIDTH : fullWidth;

  return (
    <FlashList
      // Another selection starts at its first card and measures its own height.
      key={listings[0]?.id}
      horizontal
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <View className="grow px-1 py-3" style={{ width: itemWidth }}>
          <PreviewCard listing={item} center={center} />
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING }}
      scrollEnabled={listings.length > 1}
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth}
      decelerationRate="fast"
    />
  );
}
