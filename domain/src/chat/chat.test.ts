import { buildListing, buildRequirement } from '../../../dev/factories/values';
import { MAX_MESSAGE_LENGTH, MAX_VISIT_LEAD_DAYS } from '../limits';
import { DAY_MS } from '../time/durations';
import {
  conversationSchema,
  getLastReadTime,
  getOtherParticipantId,
  getUnreadCount,
} from './conversation';
import { messageBodySchema } from './message';
import { summarizeListing, summarizeRequirement } from './postSummary';
import { getAllowedVisitResponses, isAllowedVisitTime } from './visit';

test.each([
  ['seeker', 'poster', 0, 500],
  ['poster', 'seeker', 2, null],
])('reads the conversation fields of the %s', (userId, otherUserId, unreadCount, lastReadTime) => {
  const conversation = conversationSchema.parse({
    id: 'listing_post-1_seeker',
    postType: 'listing',
    postId: 'post-1',
    participantA: 'seeker',
    participantB: 'poster',
    participantIds: ['seeker', 'poster'],
    post: summarizeListing(buildListing()),
    lastMessage: null,
    lastReadA: 500,
    unreadCountA: 0,
    unreadCountB: 2,
    unreadUserIds: ['poster'],
    createdAt: 0,
  });

  expect(getOtherParticipantId(conversation, userId)).toBe(otherUserId);
  expect(getUnreadCount(conversation, userId)).toBe(unreadCount);
  expect(getLastReadTime(conversation, userId)).toBe(lastReadTime);
});

test.each([
  [0, false],
  [1, true],
  [MAX_MESSAGE_LENGTH, true],
  [MAX_MESSAGE_LENGTH + 1, false],
])('the validity of a message of %i characters inside white space is %s', (length, expected) => {
  expect(messageBodySchema.safeParse(` ${'क'.repeat(length)}\n`).success).toBe(expected);
});

describe('post summaries', () => {
  test('a listing shows its rent, locality and cover photo', () => {
    const listing = buildListing({
      title: 'Twin room',
      rent: 9000,
      occupancy: 'shared',
      locality: 'Baner',
      photos: ['cover', 'kitchen'],
    });

    expect(summarizeListing(listing)).toEqual({
      title: 'Twin room',
      subtitle: '₹9,000 /month per person · Baner',
      photoKey: 'cover',
      status: 'active',
    });
  });

  test.each([
    ['pg', 'Looking for a PG'],
    [null, 'Looking for a place'],
  ] as const)('a requirement for the type %s is titled "%s"', (propertyType, title) => {
    const requirement = buildRequirement({ propertyType, budgetMin: 6000, budgetMax: 9000 });

    expect(summarizeRequirement(requirement)).toMatchObject({
      title,
      subtitle: '₹6,000 – ₹9,000 · Koramangala',
    });
  });

  test('a hidden post is shown as removed, with no photo', () => {
    const expected = { status: 'removed', photoKey: null };

    expect(summarizeListing(buildListing({ status: 'hidden' }))).toMatchObject(expected);
    expect(summarizeRequirement(buildRequirement({ status: 'hidden' }))).toMatchObject(expected);
  });
});

describe('visits', () => {
  const visit = { id: 'visit-1', proposerId: 'seeker', proposedAt: 0, startsAt: 1000 };

  test.each([
    [0, false],
    [1, true],
    [MAX_VISIT_LEAD_DAYS * DAY_MS, true],
    [MAX_VISIT_LEAD_DAYS * DAY_MS + 1, false],
  ])('isAllowedVisitTime %i ms ahead is %s', (startsAt, expected) => {
    expect(isAllowedVisitTime(startsAt, 0)).toBe(expected);
  });

  test.each([
    ['proposed', 'poster', 999, ['accepted', 'declined', 'cancelled']],
    ['proposed', 'seeker', 999, ['cancelled']],
    ['accepted', 'poster', 999, ['cancelled']],
    ['declined', 'poster', 999, []],
    ['cancelled', 'seeker', 999, []],
    ['proposed', 'poster', 1000, []],
  ] as const)(
    'with status %s, the %s at time %i can respond %j',
    (status, userId, currentTime, expected) => {
      expect(getAllowedVisitResponses({ ...visit, status }, userId, currentTime)).toEqual(expected);
    },
  );
});
