import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/device';
import { getFailureMessage, type QueryError } from '../../text/failureMessages';
import { EmptyState, ErrorState } from '../ui';

interface LoadingStateProps {
  /** The result of a query hook. */
  query: { error?: QueryError; isFetching?: boolean; refetch: () => unknown };
  /** Skeletons in the shape of the content. */
  children: ReactNode;
}

/** Stands in for content that has no data yet: a skeleton, the offline state or the error state. */
export function LoadingState({ query, children }: LoadingStateProps): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline)
    return (
      <EmptyState
        illustration="offline"
        title="You're offline"
        message="This will load when you reconnect."
      />
    );
  if (query.error !== undefined && !query.isFetching) {
    return <ErrorState message={getFailureMessage(query.error)} onRetry={query.refetch} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {children}
    </View>
  );
}
