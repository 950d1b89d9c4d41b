import { getAllowedVisitResponses, type Visit } from '@barsati/domain';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Tag, type IconName, type Tone } from '../../../components/ui';
import { useOwnProfile } from '../../../hooks/session';
import { describeVisitStatus, VISIT_STATUS_LABELS } from '../../../text/chatText';
import { VisitResponseButtons } from './VisitResponseButtons';
import { VisitSummary } from './VisitSummary';

const STATUS_TAGS: Record<Visit['status'], { tone: Tone; icon: IconName }> = {
  proposed: { tone: 'warning', icon: 'time' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

function getStatusTag(
  { status, startsAt }: Visit,
  currentTime: number,
): ComponentProps<typeof Tag> {
  if (status === 'proposed' && startsAt <= currentTime) return { label: 'Not answered' };
  return { label: VISIT_STATUS_LABELS[status], ...STATUS_TAGS[status] };
}

interface VisitCardProps {
  conversationId: string;
  visit: Visit;
  currentTime: number;
  canPropose: boolean;
  /** Undefined when the other user cannot be contacted. */
  onChange?: () => void;
}

export function VisitCard({
  conversationId,
  visit,
  currentTime,
  canPropose,
  onChange,
}: VisitCardProps): ReactElement {
  const userId = useOwnProfile().id;
  const allowedResponses = getAllowedVisitResponses(visit, userId, currentTime);
  const isUpcoming = allowedResponses.length > 0;
  const alignmentClass = visit.proposerId === userId ? 'self-end' : 'self-start';
  const cardClass = `w-[280px] max-w-[88%] rounded-[20px] bg-surface px-4 pb-1.5 pt-4 ${alignmentClass}`;

  if (onChange && canPropose && allowedResponses.includes('accepted')) {
    return (
      <View className={`gap-1 ${cardClass}`}>
        <View className="gap-3">
          <VisitSummary title={describeVisitStatus(visit.status)} visit={visit} />
          <VisitResponseButtons conversationId={conversationId} visit={visit} />
        </View>
        <Button label="Propose another time" variant="text" size="small" onPress={onChange} />
      </View>
    );
  }

  return (
    <View className={cardClass}>
      <VisitSummary title="Visit" visit={visit} />
      <View className="mt-0.5 min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <Tag {...getStatusTag(visit, currentTime)} />
        {onChange && (canPropose || isUpcoming) && (
          <Button
            label={isUpcoming ? 'Change' : 'New time'}
            variant="text"
            size="small"
            onPress={onChange}
            className="-mr-3.5"
          />
        )}
      </View>
    </View>
  );
}
