import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/device';
import { hasFailureReason, type QueryError } from '../../text/failureMessages';
import { Banner } from '../ui';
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

  const error = query.isFetching ? undefined : query.error;
  const bannerProps = { action: { label: 'Try again', onPress: query.refetch }, className };
  // A connection that carries no traffic is reported as online, so only a failed request reveals it.
  if (hasFailureReason(error, 'network')) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Offline"
        message="We couldn't reach Barsati."
        {...bannerProps}
      />
    );
  }
  return <FailureBanner error={error} {...bannerProps} />;
}
