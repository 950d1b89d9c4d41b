import { getInstant } from '@barsati/domain';

import { buildTimeline } from './timeline';

const MONDAY = getInstant('2027-03-01', '23:59');
const TUESDAY = getInstant('2027-03-02', '00:30');

const buildMessage = (id: string, createdAt: number) => ({
  id,
  senderId: 'seeker',
  body: id,
  createdAt,
});

/** The id of each message and the type of each other row, oldest first. */
function getRowNames({ visit = null, ...overrides }) {
  const source = {
    conversation: { participantA: 'seeker', participantB: 'owner', lastReadB: null, visit },
    messages: [buildMessage('second', TUESDAY), buildMessage('first', MONDAY)],
    acknowledgedMessages: [],
    queuedMessages: [],
    isComplete: true,
    ...overrides,
  };
  return buildTimeline(source, 'seeker')
    .map(({ type, key }) => (type === 'message' ? key : type))
    .reverse();
}

test('a queued message from an earlier day comes last, and repeats no separator', () => {
  const queuedMessages = [buildMessage('queued', MONDAY)];

  expect(getRowNames({ queuedMessages })).toEqual(['day', 'first', 'day', 'second', 'queued']);
});

test('a message that is both queued and delivered shows once', () => {
  const queuedMessages = [buildMessage('second', TUESDAY)];

  expect(getRowNames({ queuedMessages })).toEqual(['day', 'first', 'day', 'second']);
});

test('a visit shows at its last change, even when its proposal is not loaded', () => {
  const visit = { proposedAt: MONDAY - 1, statusChangedAt: TUESDAY + 1 };

  expect(getRowNames({ visit, isComplete: false }).at(-1)).toBe('visit');
});

test('a visit with no statusChangedAt shows at the time of its proposal', () => {
  const visit = { proposedAt: MONDAY + 1 };

  expect(getRowNames({ visit })).toEqual(['day', 'first', 'visit', 'day', 'second']);
});

test('a visit that precedes the loaded messages shows only when no older message remains', () => {
  const visit = { proposedAt: MONDAY - 1 };

  expect(getRowNames({ visit, isComplete: false })).not.toContain('visit');
  expect(getRowNames({ visit, isComplete: true })).toContain('visit');
});
