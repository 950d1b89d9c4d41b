import { getCalendarDate } from '@barsati/domain';
import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/states/FailureBanner';
import { Banner } from '../../components/ui';
import { useToday } from '../../hooks/clock';
import { useIsOffline } from '../../hooks/device';
import type { ListingResults } from '../../hooks/listingResults';
import { hasFailureReason } from '../../text/failureMessages';
import { formatShortDate, formatTime } from '../../text/formats';

/** Says why the listings on screen may be out of date. */
export function ResultsBanner({ results }: { results: ListingResults }): ReactElement | null {
  const isOffline = useIsOffline();
  const today = useToday();
  const { fetchedAt, error, refetch } = results;
  if (fetchedAt === undefined) return null;

  const retryAction = { label: 'Try again', onPress: refetch };
  if (!isOffline && !hasFailureReason(error, 'network'))
    return <FailureBanner error={error} action={retryAction} />;

  const fetchDate = getCalendarDate(fetchedAt);
  const fetchMoment =
    fetchDate === today ? `at ${formatTime(fetchedAt)}` : `on ${formatShortDate(fetchDate)}`;
  return (
    <Banner
      icon="cloud-offline-outline"
      title="Offline"
      message={`Showing places saved ${fetchMoment}`}
      action={isOffline ? undefined : retryAction}
    />
  );
}
