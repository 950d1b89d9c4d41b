import type { Visit, VisitResponse } from '@barsati/domain';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../components/ui';
import { playLightHaptic } from '../services/haptics';
import { useProposeVisitMutation, useSetVisitStatusMutation } from '../store/endpoints/chat';
import { describeVisitStatus } from '../text/chatText';
import { getFailureMessage, type QueryError } from '../text/failureMessages';
import { usePushPermissionRequest } from './push';
import type { Thread } from './thread';

/** Returns a function to call once the server has saved a visit with `status`. */
function useVisitSuccessHandler(): (status: Visit['status']) => void {
  const requestPushPermission = usePushPermissionRequest();

  return (status) => {
    playLightHaptic();
    // The visit's card shows the result at the end of the thread, where a toast would cover it.
    AccessibilityInfo.announceForAccessibility(describeVisitStatus(status));
    // The reminder is a push, and a visit can precede the user's first message.
    if (status === 'proposed' || status === 'accepted') requestPushPermission();
  };
}

interface VisitProposer {
  proposeVisit: (startsAt: number) => Promise<void>;
  isProposing: boolean;
  error: QueryError | undefined;
}

export function useVisitProposer(thread: Thread, onProposed: () => void): VisitProposer {
  const handleSuccess = useVisitSuccessHandler();
  const [sendProposal, { isLoading, error, originalArgs }] = useProposeVisitMutation();

  return {
    async proposeVisit(startsAt) {
      // The server ignores a repeated `visitId`, so a retry after a lost reply replaces nothing.
      const isRetry = originalArgs?.startsAt === startsAt;
      const result = await sendProposal({
        conversationId: thread.conversationId,
        visitId: isRetry ? originalArgs.visitId : randomUUID(),
        startsAt,
        isNewConversation: thread.conversation === undefined,
      });
      if (result.error) return;
      onProposed();
      handleSuccess('proposed');
    },
    isProposing: isLoading,
    error,
  };
}

interface VisitResponder {
  /** Reports a failure in a toast, since the visit's card can move or change meanwhile. */
  respondToVisit: (visit: Visit, response: VisitResponse) => Promise<void>;
  pendingResponse: VisitResponse | undefined;
}

export function useVisitResponder(conversationId: string): VisitResponder {
  const showToast = useToast();
  const handleSuccess = useVisitSuccessHandler();
  const [setVisitStatus, { isLoading, originalArgs }] = useSetVisitStatusMutation();

  return {
    async respondToVisit(visit, status) {
      const { error } = await setVisitStatus({ conversationId, visitId: visit.id, status });
      if (error) showToast({ tone: 'danger', message: getFailureMessage(error) });
      else handleSuccess(status);
    },
    pendingResponse: isLoading ? originalArgs?.status : undefined,
  };
}
