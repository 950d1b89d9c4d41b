import {
  DAILY_LIMITS,
  getListingPath,
  summarizeListing,
  summarizeRequirement,
} from '@barsati/domain';

import {
  seedBlock,
  seedListing,
  seedRequirement,
  seedUser,
} from '../../../dev/factories/documents';
import { getDailyCounterRef } from '../../../functions/src/core/dailyLimits';
import { setUpTestServer } from '../../support/testServer';
import { readConversation, seedParticipants } from '../support/conversations';
import { expectRefusal } from '../support/refusals';

const server = setUpTestServer();
let seeker, owner, listing;

beforeEach(async () => {
  ({ seeker, owner } = await seedParticipants(server));
  listing = await seedListing(server, { ownerId: owner.id });
});

function startConversation(user, post, postType = 'listing') {
  return server.callAs(user, 'startConversation', { postType, postId: post.id });
}

const getCounterRef = () => getDailyCounterRef(server, seeker.id, 'conversations');

test('creates a conversation with a post summary and no lastMessageAt', async () => {
  const { conversationId } = await startConversation(seeker, listing);

  expect(await readConversation(server, conversationId)).toMatchObject({
    id: `listing_${listing.id}_${seeker.id}`,
    participantA: seeker.id,
    participantB: owner.id,
    participantIds: [seeker.id, owner.id],
    post: summarizeListing(listing),
    lastMessageAt: null,
  });
});

test('creates a conversation on a requirement', async () => {
  const requirement = await seedRequirement(server, { userId: seeker.id });

  const { conversationId } = await startConversation(owner, requirement, 'requirement');

  expect(await readConversation(server, conversationId)).toMatchObject({
    participantIds: [owner.id, seeker.id],
    post: summarizeRequirement(requirement),
  });
});

test('returns an existing conversation before any other check', async () => {
  const firstResult = await startConversation(seeker, listing);
  await server.firestore.doc(getListingPath(listing.id)).delete();
  await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });
  await getCounterRef().set({ count: DAILY_LIMITS.conversations });

  expect(await startConversation(seeker, listing)).toEqual(firstResult);
});

test("rejects the caller's own post", async () => {
  await expectRefusal(startConversation(owner, listing), 'own_post');
});

test('rejects a missing post', async () => {
  await expectRefusal(startConversation(seeker, { id: 'missing' }), 'post_not_found');
});

test.each(['filled', 'expired', 'hidden'])('rejects a listing that is %s', async (status) => {
  const inactiveListing = await seedListing(server, { ownerId: owner.id, status });

  await expectRefusal(startConversation(seeker, inactiveListing), 'post_not_active');
});

test('rejects both sides of a block', async () => {
  const seekerListing = await seedListing(server, { ownerId: seeker.id });
  await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });

  await expectRefusal(startConversation(seeker, listing), 'recipient_unavailable');
  await expectRefusal(startConversation(owner, seekerListing), 'recipient_unavailable');
});

test.each(['suspendedAt', 'deletedAt'])('rejects a poster with %s set', async (fieldName) => {
  const poster = await seedUser(server, { [fieldName]: Date.now() });
  const posterListing = await seedListing(server, { ownerId: poster.id });

  await expectRefusal(startConversation(seeker, posterListing), 'recipient_unavailable');
});

test('accepts the last conversation within the daily limit and rejects the next', async () => {
  const otherListing = await seedListing(server, { ownerId: owner.id });
  await getCounterRef().set({ count: DAILY_LIMITS.conversations - 1 });

  await startConversation(seeker, listing);

  await expectRefusal(startConversation(seeker, otherListing), 'daily_limit_reached');
});
