import { formatRupees, RENT_GUIDE_RADIUS_KM, type RentGuideSubject } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRentGuide } from '../../hooks/rentGuide';
import { Card, Tag, Text } from '../ui';
import { computeBarPercent } from './rentGuideScale';

function MedianComparison({ difference }: { difference: number }): ReactElement {
  const direction = difference < 0 ? 'below' : 'above';
  const label =
    difference === 0
      ? 'At the median'
      : `${formatRupees(Math.abs(difference))} ${direction} the median`;
  return <Tag tone="primary" icon="ellipse" label={label} className="self-start" />;
}

interface RentFigureProps {
  label: string;
  rent: number;
  className: string;
}

function RentFigure({ label, rent, className }: RentFigureProps): ReactElement {
  return (
    <View accessible className={`flex-1 ${className}`}>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(rent)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

interface RentGuideCardProps {
  subject: RentGuideSubject;
  /** Marked on the bar. Null shows the range alone. */
  rent: number | null;
  excludedListingId?: string;
  className?: string;
}

/** Renders nothing until enough comparable listings have loaded. */
export function RentGuideCard({
  subject,
  rent,
  excludedListingId,
  className = '',
}: RentGuideCardProps): ReactElement | null {
  const guide = useRentGuide(subject, excludedListingId);
  if (guide === null) return null;
  const { min, median, max, sampleCount } = guide;

  return (
    <Card className={`gap-3 ${className}`}>
      <View>
        <Text role="heading" variant="heading">
          Rents nearby
        </Text>
        <Text variant="caption" color="muted">
          Based on {sampleCount} similar places within {RENT_GUIDE_RADIUS_KM} km
        </Text>
      </View>
      <View aria-hidden className="mx-2.5 h-5 justify-center">
        <View className="-mx-2.5 h-2 rounded-full bg-illustration-tint" />
        <View className="absolute h-5 w-0.5 self-center rounded-full bg-foreground" />
        {rent !== null && (
          <View
            className="absolute -ml-2.5 h-5 w-5 rounded-full border-2 border-surface bg-primary"
            style={{ left: `${computeBarPercent(rent, guide)}%` }}
          />
        )}
      </View>
      <View className="-mt-1.5 flex-row">
        <RentFigure label="Lowest" rent={min} className="items-start" />
        <RentFigure label="Median" rent={median} className="items-center" />
        <RentFigure label="Highest" rent={max} className="items-end" />
      </View>
      {rent !== null && <MedianComparison difference={rent - median} />}
    </Card>
  );
}
