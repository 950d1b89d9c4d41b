import { QUERY_PAGE_SIZE, readPages } from '../../functions/src/core/pagination';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function seedCollection(documentCount) {
  const collection = server.firestore.collection('items');
  const batch = server.firestore.batch();
  for (let index = 0; index < documentCount; index += 1) batch.set(collection.doc(), { index });
  await batch.commit();
  return collection;
}

test.each([
  [0, []],
  [QUERY_PAGE_SIZE, [QUERY_PAGE_SIZE]],
  [QUERY_PAGE_SIZE + 1, [QUERY_PAGE_SIZE, 1]],
])('reads %i documents in pages of %j', async (documentCount, expectedSizes) => {
  const pageSizes = [];

  for await (const page of readPages(await seedCollection(documentCount))) {
    pageSizes.push(page.length);
  }

  expect(pageSizes).toEqual(expectedSizes);
});

test('ends the request when the caller stops early', async () => {
  const collection = await seedCollection(2 * QUERY_PAGE_SIZE);
  const streamSpy = jest.spyOn(collection, 'stream');
  const pages = readPages(collection);
  await pages.next();

  await pages.return(undefined);

  expect(streamSpy.mock.results[0].value.readableEnded).toBe(true);
});
