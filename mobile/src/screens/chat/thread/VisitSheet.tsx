import { getAllowedVisitResponses, type Visit } from '@barsati/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, ConfirmationSheet, Sheet } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';
import { useIsOffline } from '../../../hooks/device';
import { useOwnProfile } from '../../../hooks/session';
import type { Thread } from '../../../hooks/thread';
import { useVisitResponder } from '../../../hooks/visits';
import { describeVisitStatus, formatVisitTime } from '../../../text/chatText';
import { FAILURE_MESSAGES } from '../../../text/failureMessages';
import { VisitForm } from './VisitForm';
import { VisitResponseButtons } from './VisitResponseButtons';
import { VisitSummary } from './VisitSummary';

interface VisitSheetProps {
  isOpen: boolean;
  onClose: () => void;
  thread: Thread;
  /** False when the post is hidden or deleted. An upcoming visit can still be cancelled. */
  canPropose: boolean;
}

/** Proposes a visit. It repeats an upcoming visit, whose card can be far back in the thread. */
export function VisitSheet({ isOpen, onClose, thread, canPropose }: VisitSheetProps): ReactElement {
  const { conversationId } = thread;
  const userId = useOwnProfile().id;
  const currentTime = useCurrentTime();
  const isOffline = useIsOffline();
  const { respondToVisit, pendingResponse } = useVisitResponder(conversationId);
  // A copy, so that the confirmation cannot cancel a proposal that arrived after it opened.
  const [visitToCancel, setVisitToCancel] = useState<Visit | null>(null);

  const visit = thread.conversation?.visit;
  const allowedResponses = visit ? getAllowedVisitResponses(visit, userId, currentTime) : [];
  const upcomingVisit = allowedResponses.length > 0 ? visit : null;

  async function cancelVisit(cancelledVisit: Visit): Promise<void> {
    await respondToVisit(cancelledVisit, 'cancelled');
    setVisitToCancel(null);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && visitToCancel === null}
        title={upcomingVisit ? 'Change the visit' : 'Propose a visit'}
        onClose={onClose}
      >
        {upcomingVisit && (
          <View className="gap-3 rounded-photo bg-background p-3">
            <VisitSummary title={describeVisitStatus(upcomingVisit.status)} visit={upcomingVisit} />
            {allowedResponses.includes('accepted') ? (
              <VisitResponseButtons conversationId={conversationId} visit={upcomingVisit} />
            ) : (
              <Button
                label="Cancel visit"
                variant="secondary"
                size="small"
                isDisabled={isOffline}
                onPress={() => setVisitToCancel(upcomingVisit)}
              />
            )}
          </View>
        )}
        {canPropose ? (
          <VisitForm
            thread={thread}
            submitLabel={upcomingVisit ? 'Propose new time' : 'Propose visit'}
            onProposed={onClose}
          />
        ) : (
          <Banner tone="neutral" message={FAILURE_MESSAGES.post_not_found} />
        )}
      </Sheet>
      {visitToCancel && (
        <ConfirmationSheet
          isOpen
          title="Cancel this visit?"
          message={`The visit on ${formatVisitTime(visitToCancel.startsAt)} will be cancelled for both of you.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep visit"
          isBusy={pendingResponse === 'cancelled'}
          onConfirm={() => cancelVisit(visitToCancel)}
          onClose={() => setVisitToCancel(null)}
        />
      )}
    </>
  );
}
