import type { Visit, VisitResponse } from '@barsati/domain';

import { useToast } from '../components/ui';
import { playLightHaptic } from '../services/haptics';
import { useSetVisitStatusMutation } from '../store/endpoints/chat';
import { describeVisitStatus } from '../text/chatText';
import { getFailureMessage } from '../text/failureMessages';

export { useProposeVisitMutation } from '../store/endpoints/chat';

interface VisitResponder {
  /** Reports its outcome in a toast, since the visit's card can move or change meanwhile. */
  respondToVisit: (visit: Visit, response: VisitResponse) => Promise<void>;
  pendingResponse: VisitResponse | undefined;
}

export function useVisitResponder(conversationId: string): VisitResponder {
  const showToast = useToast();
  const [setVisitStatus, { isLoading, originalArgs }] = useSetVisitStatusMutation();

  return {
    async respondToVisit(visit, status) {
      const { error } = await setVisitStatus({ conversationId, visitId: visit.id, status });
      if (error) return showToast({ tone: 'danger', message: getFailureMessage(error) });
      playLightHaptic();
      showToast({ message: describeVisitStatus(status) });
    },
    pendingResponse: isLoading ? originalArgs?.status : undefined,
  };
}
