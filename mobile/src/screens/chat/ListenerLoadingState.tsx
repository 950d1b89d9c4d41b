import type { ReactElement, ReactNode } from 'react';

import { LoadingState } from '../../components/states/LoadingState';
import { usePendingListenerStatus } from '../../hooks/listenerStatus';

/** `LoadingState` for content that comes from a listener. */
export function ListenerLoadingState({ children }: { children: ReactNode }): ReactElement {
  return <LoadingState query={usePendingListenerStatus()}>{children}</LoadingState>;
}
