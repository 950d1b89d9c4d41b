import { needsConfirmation, type Listing } from '@barsati/domain';
import type { ReactElement } from 'react';

import { AvailabilityPrompt } from '../../../components/listings/AvailabilityPrompt';
import { HiddenPostNotice } from '../../../components/safety/HiddenPostNotice';
import { Banner } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';

const VIEWER_MESSAGES = {
  filled: 'This place is taken. The poster marked it filled.',
  expired: "This listing expired. The poster hasn't said lately that it's available.",
  hidden: 'This listing is hidden. Only its poster and moderators can see it.',
};

const OWNER_MESSAGES = {
  filled: "You marked this filled, so it's out of search. Its chats stay open.",
  expired: "This listing expired, so it's out of search. Reopen it if it's still available.",
};

interface StatusNoticeProps {
  listing: Listing;
  isOwn: boolean;
}

export function StatusNotice({ listing, isOwn }: StatusNoticeProps): ReactElement | null {
  const currentTime = useCurrentTime();
  const { status, hiddenReason } = listing;
  if (isOwn && needsConfirmation(listing, currentTime))
    return <AvailabilityPrompt listing={listing} />;
  if (status === 'active') return null;
  if (!isOwn) return <Banner icon="information-circle" message={VIEWER_MESSAGES[status]} />;
  if (status === 'hidden') return <HiddenPostNotice reason={hiddenReason} />;
  return <Banner icon="information-circle" message={OWNER_MESSAGES[status]} />;
}
