import { computeMatchFactors, computeMatchScore, type MatchPost } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMatchViewer } from '../../hooks/requirements';
import { describeBudgetMatch, describeTagMatch } from '../../text/requirementText';
import { Card, ProgressRing, Text } from '../ui';
import { MatchInvitation } from './MatchInvitation';
import { MatchTagList } from './MatchTagList';

/** The viewer's match score for `post`, explained in words. */
export function MatchCard({ post }: { post: MatchPost }): ReactElement {
  const viewer = useMatchViewer();
  const { sharedTags, budgetGap } = computeMatchFactors(viewer, post);
  const hasMatchingFactor = sharedTags.length > 0 || budgetGap === 0;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <ProgressRing percent={computeMatchScore(viewer, post)} size={68} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {hasMatchingFactor ? 'Why you match' : 'How you compare'}
          </Text>
          <Text variant="caption" color="muted">
            {describeTagMatch(viewer, post)}
          </Text>
          <Text variant="caption" color="muted">
            {describeBudgetMatch(viewer, post)}
          </Text>
        </View>
      </View>
      <MatchTagList tags={post.tags} sharedTags={sharedTags} />
      <MatchInvitation />
    </Card>
  );
}
