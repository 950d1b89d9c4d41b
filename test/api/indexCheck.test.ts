import { seedUser } from '../../dev/factories/documents';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { findUnindexedShapes } from '../support/indexCoverage';
import { sentQueries } from '../support/setupIndexCheck';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

afterEach(closeAllBackends);

test.each([
  [
    'a composite query',
    (firestore) => firestore.collection('listings').where('city', '==', 'Pune').orderBy('rent'),
  ],
  [
    'the wrong direction',
    (firestore) =>
      firestore.collection('listings').where('ownerId', '==', 'a').orderBy('createdAt'),
  ],
  [
    'a collection group',
    (firestore) => firestore.collectionGroup('messages').where('senderId', '==', 'a'),
  ],
  [
    'an exempt field',
    (firestore) => firestore.collection('listings').where('description', '==', ''),
  ],
])('the index check reports %s with no index', async (_name, buildQuery) => {
  await buildQuery(server.firestore).get();

  expect(sentQueries.splice(0).flatMap(findUnindexedShapes)).toHaveLength(1);
});

test("the index check sees the phone's queries", async () => {
  const user = await seedUser(server);

  await connectToServerAs(server, user).listings.fetchOwnListings(user.id);

  expect(sentQueries).toContainEqual(
    expect.objectContaining({
      structuredQuery: expect.objectContaining({ from: [{ collectionId: 'listings' }] }),
    }),
  );
});
