import type { Listing } from '@barsati/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '../../../components/ui';
import { useToday } from '../../../hooks/clock';
import { formatShortDate } from '../../../text/formats';
import {
  FURNISHING_DESCRIPTIONS,
  OCCUPANCY_LABELS,
  PROPERTY_TYPE_LABELS,
} from '../../../text/labels';

/** The window width at which the four longest labels fit in one row, at a font scale of 1. */
const SINGLE_ROW_MIN_WIDTH = 375;

export function KeyFacts({ listing }: { listing: Listing }): ReactElement {
  const { propertyType, occupancy, furnishing, availableFrom } = listing;
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const layoutClass =
    width / fontScale >= SINGLE_ROW_MIN_WIDTH ? 'grow gap-1' : 'w-1/2 flex-row gap-1.5 pl-1.5';
  const facts: { icon: IconName; label: string }[] = [
    PROPERTY_TYPE_LABELS[propertyType],
    OCCUPANCY_LABELS[occupancy],
    { icon: 'tv-outline', label: FURNISHING_DESCRIPTIONS[furnishing] },
    {
      icon: 'calendar-outline',
      label: `From ${availableFrom > today ? formatShortDate(availableFrom) : 'today'}`,
    },
  ];

  return (
    <Card padding="photo" className="flex-row flex-wrap">
      {facts.map(({ icon, label }) => (
        <View key={icon} className={`items-center py-1.5 ${layoutClass}`}>
          <Icon name={icon} color="primary" size={22} />
          <Text variant="captionStrong" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
