import {
  computeMatchFactors,
  computeMatchScore,
  formatRupeeRange,
  type Requirement,
} from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MatchTagList } from '../../components/people/MatchTagList';
import { RequirementFacts } from '../../components/people/RequirementFacts';
import { UserAvatar } from '../../components/people/UserAvatar';
import { Card, PressableArea, ProgressRing, Skeleton, Text } from '../../components/ui';
import { usePublicProfile } from '../../hooks/profiles';
import { useMatchViewer } from '../../hooks/requirements';
import { joinDetails } from '../../text/formats';
import { describeAuthor, describeRequirement, formatMoveIn } from '../../text/requirementText';
import { getMatchPost } from './getMatchPost';

const MAX_CARD_TAGS = 4;

interface RequirementCardProps {
  requirement: Requirement;
  today: string;
}

export const RequirementCard = memo(function RequirementCard({
  requirement,
  today,
}: RequirementCardProps): ReactElement {
  const navigation = useNavigation();
  const viewer = useMatchViewer();
  const { profile, displayName } = usePublicProfile(requirement.userId);
  const post = getMatchPost(requirement);
  const score = computeMatchScore(viewer, post);
  const caption = describeAuthor(requirement, profile);
  const label = joinDetails([
    displayName,
    `${score}% match`,
    caption,
    describeRequirement(requirement),
    formatRupeeRange(post.budget.min, post.budget.max),
    `Move-in ${formatMoveIn(requirement, today)}`,
  ]);

  return (
    <Card padding="none" className="mb-3">
      <PressableArea
        role="link"
        label={label}
        onPress={() => navigation.navigate('RequirementDetail', { requirementId: requirement.id })}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center">
          <UserAvatar profile={profile} size={44} />
          <View className="ml-2.5 mr-1.5 flex-1">
            {displayName === undefined ? (
              <Skeleton className="my-1 h-4 w-2/3 rounded-full" />
            ) : (
              <Text variant="heading" numberOfLines={2}>
                {displayName}
              </Text>
            )}
            {caption !== '' && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
          </View>
          <ProgressRing percent={score} />
        </View>
        <RequirementFacts
          requirement={requirement}
          locationText={describeRequirement(requirement)}
          today={today}
        />
        <MatchTagList
          tags={post.tags}
          sharedTags={computeMatchFactors(viewer, post).sharedTags}
          maxTagCount={MAX_CARD_TAGS}
        />
      </PressableArea>
    </Card>
  );
});
