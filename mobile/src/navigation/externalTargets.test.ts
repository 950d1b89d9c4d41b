import { documentIdSchema } from '@barsati/domain';
import fc from 'fast-check';

import { getPushTarget, parseLinkTarget } from './externalTargets';

test.each([
  ['message', 'ChatThread', { conversationId: 'listing_a_b' }],
  ['visit', 'ChatThread', { conversationId: 'listing_a_b' }],
  ['search_alert', 'ListingDetail', { listingId: 'a' }],
  ['listing_confirmation', 'ListingDetail', { listingId: 'a' }],
])('a %s push opens %s', (type, name, params) => {
  expect(getPushTarget({ type, ...params })).toEqual({ name, params });
});

test.each(['', '/', '?source=chat', '#photos'])(
  'parses a listing link that ends in "%s"',
  (suffix) => {
    expect(parseLinkTarget(`barsati://listings/abc-123${suffix}`)).toEqual({
      name: 'ListingDetail',
      params: { listingId: 'abc-123' },
    });
  },
);

test.each([
  'barsati://',
  'barsati://listings/',
  'barsati://listings/a/private/location',
  'barsati://listings/%E0%A4',
  'barsati://listings/..',
  'barsati://profiles/a',
  'other://listings/a',
  `barsati://listings/${'a'.repeat(65)}`,
])('ignores %s', (url) => {
  expect(parseLinkTarget(url)).toBeNull();
});

test('never returns an invalid listing id', () => {
  fc.assert(
    fc.property(fc.string(), (path) => {
      const target = parseLinkTarget(`barsati://listings/${path}`);
      return target === null || documentIdSchema.safeParse(target.params.listingId).success;
    }),
    { seed: 1 },
  );
});
