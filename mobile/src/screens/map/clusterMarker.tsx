import { formatRupees, formatShortRupees } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import type { MapMarker } from '../../services/views/nativeViews';
import { useThemeName } from '../../theme';
import type { ListingCluster } from './clusters';

/** Larger pins would overlap, because the cluster radius is fixed. */
const MAX_FONT_SCALE = 1.2;

function RentPin({ rent, isSelected }: { rent: number; isSelected: boolean }): ReactElement {
  // Android omits shadows from a marker's bitmap, so the border is what outlines the pin there.
  const borderClass = useThemeName() === 'dark' ? 'border-outline' : 'border-border';
  const colorClass = isSelected ? 'border-primary bg-primary' : `${borderClass} bg-surface`;
  return (
    <View className={`rounded-full border px-2.5 py-1 shadow-floating ${colorClass}`}>
      <Text
        variant="captionStrong"
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatShortRupees(rent)}
      </Text>
    </View>
  );
}

function CountPin({ count, isSelected }: { count: number; isSelected: boolean }): ReactElement {
  const colorClass = isSelected ? 'bg-primary' : 'bg-foreground';
  return (
    <View className="h-12 w-12 items-center justify-center">
      <View className={`absolute inset-0 rounded-full opacity-20 ${colorClass}`} />
      <View className={`h-10 w-10 items-center justify-center rounded-full ${colorClass}`}>
        <Text
          variant="label"
          color={isSelected ? 'on-primary' : 'surface'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {count}
        </Text>
      </View>
    </View>
  );
}

export function buildClusterMarker(
  { listings, ...position }: ListingCluster,
  isSelected: boolean,
): MapMarker {
  const [listing] = listings;
  if (listing !== undefined && listings.length === 1) {
    return {
      ...position,
      isSelected,
      label: `${formatRupees(listing.rent)}, ${listing.title}`,
      content: <RentPin rent={listing.rent} isSelected={isSelected} />,
    };
  }
  return {
    ...position,
    isSelected,
    label: `${listings.length} places`,
    content: <CountPin count={listings.length} isSelected={isSelected} />,
  };
}
