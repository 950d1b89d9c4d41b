import { formatRupees, getRentUnitLabel, type Listing } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui';

interface RentTextProps {
  listing: Listing;
  variant?: 'title' | 'heading';
}

export function RentText({ listing, variant = 'title' }: RentTextProps): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
      <Text variant={variant}>{formatRupees(listing.rent)}</Text>
      <Text variant="caption" color="muted">
        {getRentUnitLabel(listing)}
      </Text>
    </View>
  );
}
