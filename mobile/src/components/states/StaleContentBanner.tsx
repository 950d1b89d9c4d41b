import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/device';
import type { QueryError } from '../../text/failureMessages';
import { FailureBanner } from './FailureBanner';
import { OfflineBanner } from './OfflineBanner';

interface StaleContentBannerProps {
  /** The result of a query hook. */
  query: { error?: QueryError; isFetching?: boolean; refetch: () => unknown };
  offlineMessage: string;
  className?: string;
}

/** Says why loaded content may be out of date: the phone is offline, or a refresh failed. */
export function StaleContentBanner({
  query,
  offlineMessage,
  className,
}: StaleContentBannerProps): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline) return <OfflineBanner message={offlineMessage} className={className} />;
  return (
    <FailureBanner
      error={query.isFetching ? undefined : query.error}
      action={{ label: 'Try again', onPress: query.refetch }}
      className={className}
    />
  );
}
