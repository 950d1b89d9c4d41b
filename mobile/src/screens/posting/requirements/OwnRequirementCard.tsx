import { summarizeRequirement, type Requirement } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RequirementActions } from '../../../components/people/RequirementActions';
import { RequirementFacts } from '../../../components/people/RequirementFacts';
import { PostStatusTag } from '../../../components/PostStatusTag';
import { HiddenPostNotice } from '../../../components/safety/HiddenPostNotice';
import { Card, PressableArea, Text } from '../../../components/ui';
import { joinDetails } from '../../../text/formats';

interface OwnRequirementCardProps {
  requirement: Requirement;
  today: string;
}

export function OwnRequirementCard({ requirement, today }: OwnRequirementCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, status, hiddenReason } = requirement;
  const { title, subtitle } = summarizeRequirement(requirement);

  return (
    <Card className="mb-3 gap-3">
      <PressableArea
        role="link"
        label={joinDetails([title, status, subtitle])}
        onPress={() => navigation.navigate('RequirementDetail', { requirementId: id })}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
          <PostStatusTag status={status} />
        </View>
        <RequirementFacts requirement={requirement} today={today} />
      </PressableArea>
      {status === 'hidden' ? (
        <HiddenPostNotice reason={hiddenReason} />
      ) : (
        // The key resets the busy state when FlashList recycles this card.
        <RequirementActions key={id} requirement={requirement} />
      )}
    </Card>
  );
}
