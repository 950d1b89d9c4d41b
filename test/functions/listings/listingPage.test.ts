import { seedListing, seedUser } from '../../../dev/factories/documents';
import { STYLESHEET } from '../../../functions/src/listings/page/stylesheet';
import { colors } from '../../../mobile/src/theme/colors';
import { setUpTestServer } from '../../support/testServer';
import { fetchFunction } from '../support/fetchFunction';
import { storeImages } from '../support/photos';

const server = setUpTestServer();

async function fetchPage(listingId) {
  const { status, headers, body } = await fetchFunction(
    server.functions.getListingPage,
    `/${listingId}`,
  );
  return { status, contentType: headers['content-type'], html: body.toString() };
}

test('shows an active listing with a link that opens it in the app', async () => {
  const listing = await seedListing(server, { title: 'छत वाला कमरा', rent: 125_000 });

  const { status, contentType, html } = await fetchPage(listing.id);

  expect([status, contentType]).toEqual([200, 'text/html; charset=utf-8']);
  expect(html).toContain('<h1>छत वाला कमरा</h1>');
  expect(html).toContain('<strong>₹1,25,000</strong>');
  expect(html).toContain(`src="../getPhoto/cover/${listing.id}?size=card"`);
  expect(html).toContain(`href="barsati://listings/${listing.id}"`);
});

test('has link-preview tags', async () => {
  const listing = await seedListing(server, { occupancy: 'shared', rent: 7500 });

  const { html } = await fetchPage(listing.id);

  expect(html).toContain(`"og:title" content="${listing.title}"`);
  expect(html).toContain(
    '"og:description" content="₹7,500/month per person · Koramangala, Bengaluru"',
  );
  expect(html).toContain(
    `"og:image" content="${server.mediaStore.getUrl(`cover/${listing.id}`, 'card')}"`,
  );
});

test("omits the poster's name, the address and the description", async () => {
  const owner = await seedUser(server, { name: 'Meera Nair' });
  const listing = await seedListing(server, {
    ownerId: owner.id,
    address: '7, Temple Road',
    description: 'Call 98765 43210',
  });

  const { status, html } = await fetchPage(listing.id);

  expect(status).toBe(200);
  expect(html).not.toMatch(/Meera|Temple Road|98765 43210/);
});

test("omits the poster's id", async () => {
  const listing = await seedListing(server);

  expect((await fetchPage(listing.id)).html).not.toContain(listing.ownerId);
});

test.each([
  ['active', 200],
  ['filled', 404],
])(
  'answers a request for the cover of a listing that is %s with %d',
  async (status, expectedHttpStatus) => {
    const listing = await seedListing(server, { status });
    await storeImages(server, listing.photos);

    const response = await fetchFunction(
      server.functions.getPhoto,
      `/cover/${listing.id}?size=card`,
    );

    expect(response.status).toBe(expectedHttpStatus);
  },
);

test("escapes users' text", async () => {
  const markup = '"><b>Tom & Jerry</b>';
  const listing = await seedListing(server, { title: markup, locality: markup, city: '<b>Pune' });

  const { html } = await fetchPage(listing.id);

  expect(html).not.toContain('<b>');
  expect(html).toContain('content="&#34;&#62;&#60;b&#62;Tom &#38; Jerry&#60;/b&#62;"');
});

test.each(['unknown-id', '', 'nested/path'])(
  'says that "/%s" is no longer available',
  async (listingId) => {
    expect(await fetchPage(listingId)).toMatchObject({
      status: 404,
      html: expect.stringContaining('This place is no longer available'),
    });
  },
);

test.each(['filled', 'expired', 'hidden'])(
  'gives a %s listing the page of an unknown id',
  async (status) => {
    const listing = await seedListing(server, { status });

    expect(await fetchPage(listing.id)).toEqual(await fetchPage('unknown-id'));
  },
);

test("uses the app's colour tokens in both colour schemes", () => {
  const [light, dark] = STYLESHEET.split('prefers-color-scheme: dark').map((css) =>
    Object.fromEntries(
      [...css.matchAll(/--([\w-]+): (#\w+)/g)].map(([, name, value]) => [name, value]),
    ),
  );

  expect(dark).toHaveProperty('background');
  expect(colors).toMatchObject({ light, dark });
});
