import { useEffect, useState } from 'react';

import type { Failure } from '../api/failure';
import { REQUEST_TIMEOUT_MS } from '../api/timeout';
import { useReconnectMutation } from '../store/endpoints/chat';

/**
 * The status of a listener that has had no value since mount, in the shape of a query result. A
 * listener reports no error when the server is unreachable, so a timeout stands in for one.
 */
export function usePendingListenerStatus(): { error?: Failure; refetch: () => void } {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [reconnect] = useReconnectMutation();

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  return {
    error: hasTimedOut ? { reason: 'network' } : undefined,
    refetch() {
      setHasTimedOut(false);
      void reconnect();
    },
  };
}
