import { getListingPath, getRequirementPath, summarizeListing } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedConversation, seedListing, seedRequirement } from '../../../dev/factories/documents';
import { QUERY_PAGE_SIZE } from '../../../functions/src/core/pagination';
import { countDocuments } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { captureChange } from '../support/captureChange';
import { getConversationRef, readConversation } from '../support/conversations';

const server = setUpTestServer();
let listing, listingRef, conversation;

beforeEach(async () => {
  listing = await seedListing(server);
  listingRef = server.firestore.doc(getListingPath(listing.id));
  conversation = await seedConversation(server, listing, 'seeker');
});

const updateListing = (fields) => captureChange(listingRef, () => listingRef.update(fields));
const runTrigger = (change) => server.functions.syncListingSummaries.run({ data: change });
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

  await server.functions.syncRequirementSummaries.run({
    data: await captureChange(requirementRef, () => requirementRef.update({ status: 'closed' })),
  });

  expect(await readSummary(requirementConversation)).toMatchObject({ status: 'closed' });
  expect(await readSummary()).toMatchObject({ status: 'active' });
});

test('marks a deleted listing as removed and keeps its text', async () => {
  await runTrigger(await captureChange(listingRef, () => listingRef.delete()));

  expect(await readSummary()).toEqual(buildRemovedSummary());
});

test('does not restore the purged text of a hidden listing', async () => {
  const change = await updateListing({ status: 'hidden' });
  await getConversationRef(server, conversation.id).update({
    'post.title': '',
    'post.subtitle': '',
  });

  await runTrigger(change);

  expect(await readSummary()).toEqual({ ...buildRemovedSummary(), title: '', subtitle: '' });
});

test("does not copy another user's listing that reuses the id", async () => {
  await runTrigger(await updateListing({ ownerId: 'other-owner', title: 'Another room' }));

  expect(await readSummary()).toEqual(buildRemovedSummary());
});

test('writes the current state when events arrive out of order', async () => {
  const expiredChange = await updateListing({ status: 'expired' });
  const filledChange = await updateListing({ status: 'filled' });

  await runTrigger(filledChange);
  await runTrigger(expiredChange);

  expect(await readSummary()).toMatchObject({ status: 'filled' });
});

test('queries no conversations when the summary is unchanged', async () => {
  const change = await updateListing({ confirmedAt: Timestamp.now() });
  const collectionSpy = jest.spyOn(server.firestore, 'collection');

  await runTrigger(change);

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
  expect(await countDocuments(filledQuery)).toBe(QUERY_PAGE_SIZE + 1);
});
