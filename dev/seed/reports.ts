import { DAY_MS, getListingPath, type Listing } from '@barsati/domain';

import type { ServerContext } from '../../functions/src/core/context';
import { createReport } from '../../functions/src/moderation/createReport';
import { writeChat } from './activity';
import { TEST_LOGINS } from './users';

/** Fills the moderation queue with a reported scam and an automatic brokerage flag. */
export async function writeReports(context: ServerContext, listings: Listing[]): Promise<void> {
  const { seeker } = TEST_LOGINS;
  const cityListings = listings.filter((listing) => listing.city === 'Bengaluru');
  const [scamListing, brokerListing] = [cityListings.at(-4), cityListings.at(-9)];
  if (!scamListing || !brokerListing) throw new Error('listings must have nine in Bengaluru');

  const conversation = await writeChat(context, {
    listing: scamListing,
    initiatorId: seeker.id,
    startedAt: Date.now() - DAY_MS,
    bodies: [
      'When can I visit?',
      'Many people are asking. Pay 2000 token amount before the visit.',
    ],
  });
  await createReport(context, seeker.id, {
    targetType: 'listing',
    targetId: scamListing.id,
    reason: 'fake',
    note: 'Asked for money before showing the flat.',
    conversationId: conversation.id,
  });

  // The listing trigger opens the flag.
  await context.firestore
    .doc(getListingPath(brokerListing.id))
    .update({ description: `${brokerListing.description} 15 days brokerage applies.` });
}
