import { formatRupeeRange, type Requirement } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLocalities, formatMoveIn } from '../../text/requirementText';
import { IconCaption } from '../IconCaption';
import { Text } from '../ui';

interface RequirementFactsProps {
  requirement: Requirement;
  today: string;
  locationText?: string;
}

/** The budget, move-in date and localities on a requirement's card. */
export function RequirementFacts({
  requirement,
  today,
  locationText = formatLocalities(requirement),
}: RequirementFactsProps): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 rounded-input bg-background px-3 py-2.5">
        <View className="shrink grow">
          <Text variant="caption" color="muted">
            Budget
          </Text>
          <Text variant="label">
            {formatRupeeRange(requirement.budgetMin, requirement.budgetMax)}
          </Text>
        </View>
        <View className="min-w-[30%]">
          <Text variant="caption" color="muted">
            Move-in
          </Text>
          <Text variant="label">{formatMoveIn(requirement, today)}</Text>
        </View>
      </View>
      <IconCaption icon="location-outline" text={locationText} />
    </>
  );
}
