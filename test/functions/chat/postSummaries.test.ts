import { getListingPath, getRequirementPath, summarizeListing } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedConversation, seedListing, seedRequirement } from '../../../dev/factories/documents';
import { QUERY_PAGE_SIZE } from '../../../functions/src/core/pagination';
import { setUpTestServer } from '../../support/testServer';
import { getConversationRef, readConversation } from './chatFixtures';

const server = setUpTestServer();
let listing, listingRef, conversation;

beforeEach(async () => {
  listing = await seedListing(server);
  listingRef = server.firestore.doc(getListingPath(listing.id));
  conversation = await seedConversation(server, listing, 'seeker');
});

async function captureEvent(postRef, writePost) {
  const before = await postRef.get();
  await writePost();
  return { data: { before, after: await postRef.get() } };
}

const updateListing = (fields) => captureEvent(listingRef, () => listingRef.update(fields));
const runTrigger = (event) => server.functions.syncListingSummaries.run(event);
const readSummary = async ({ id } = conversation) => (await readConversation(server, id)).post;
const buildRemovedSummary = () => ({
  ...summarizeListing(listing),
  status: 'removed',
  photoKey: null,
});

test.each([{ status: 'filled' }, { status: 'expired' }, { title: 'Corner room' }])(
  'copies %j from the listing',
  async (fields) => {
    await runTrigger(await updateListing(fields));

    expect(await readSummary()).toEqual({ ...summarizeListing(listing), ...fields });
  },
);

test('closes the summary of a requirement, and not of a listing with the same id', async () => {
  const requirement = await seedRequirement(server, { id: listing.id });
  const requirementConversation = await seedConversation(server, requirement, 'seeker');
  const requirementRef = server.firestore.doc(getRequirementPath(requirement.id));

  await server.functions.syncRequirementSummaries.run(
    await captureEvent(requirementRef, () => requirementRef.update({ status: 'closed' })),
  );

  expect(await readSummary(requirementConversation)).toMatchObject({ status: 'closed' });
  expect(await readSummary()).toMatchObject({ status: 'active' });
});

test('marks a deleted listing as removed and keeps its text', async () => {
  await runTrigger(await captureEvent(listingRef, () => listingRef.delete()));

  expect(await readSummary()).toEqual(buildRemovedSummary());
});

test('does not restore the purged text of a hidden listing', async () => {
  const event = await updateListing({ status: 'hidden' });
  await getConversationRef(server, conversation.id).update({
    'post.title': '',
    'post.subtitle': '',
  });

  await runTrigger(event);

  expect(await readSummary()).toEqual({ ...buildRemovedSummary(), title: '', subtitle: '' });
});

test("does not copy another user's listing that reuses the id", async () => {
  await runTrigger(await updateListing({ ownerId: 'other-owner', title: 'Another room' }));

  expect(await readSummary()).toEqual(buildRemovedSummary());
});

test('writes the current state when events arrive out of order', async () => {
  const expiredEvent = await updateListing({ status: 'expired' });
  const filledEvent = await updateListing({ status: 'filled' });

  await runTrigger(filledEvent);
  await runTrigger(expiredEvent);

  expect(await readSummary()).toMatchObject({ status: 'filled' });
});

test('queries no conversations when the summary is unchanged', async () => {
  const event = await updateListing({ confirmedAt: Timestamp.now() });
  const collectionSpy = jest.spyOn(server.firestore, 'collection');

  await runTrigger(event);

  expect(collectionSpy).not.toHaveBeenCalled();
});

test('updates more than one page of conversations', async () => {
  await Promise.all(
    Array.from({ length: QUERY_PAGE_SIZE }, (_, index) =>
      seedConversation(server, listing, `seeker-${index}`),
    ),
  );

  await runTrigger(await updateListing({ status: 'filled' }));

  const filledQuery = server.firestore
    .collection('conversations')
    .where('post.status', '==', 'filled');
  expect((await filledQuery.count().get()).data().count).toBe(QUERY_PAGE_SIZE + 1);
});
