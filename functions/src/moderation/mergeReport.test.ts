import { MAX_NOTE_LENGTH } from '@barsati/domain';

import { MAX_EVIDENCE_MESSAGES, mergeReport } from './mergeReport';

const FIRST_INPUT = { reason: 'spam', note: 'Ads', conversationId: 'chat' };
const SECOND_INPUT = { reason: 'offensive', note: 'Threats', conversationId: 'chat' };
const REPORT = { ...FIRST_INPUT, evidence: { messages: [] } };

const buildMessage = (index: number) => ({ id: `message-${index}`, createdAt: index });

test.each([FIRST_INPUT, SECOND_INPUT])('a retry of the $reason report changes nothing', (input) => {
  const messages = [buildMessage(0)];
  const report = mergeReport(REPORT, SECOND_INPUT, messages);

  expect(mergeReport(report, input, messages)).toEqual(report);
});

test('cuts the earlier note at MAX_NOTE_LENGTH', () => {
  const { note } = mergeReport({ ...REPORT, note: 'a'.repeat(MAX_NOTE_LENGTH) }, SECOND_INPUT, []);

  expect(note).toBe('Threats\n\nEarlier report (spam). '.padEnd(MAX_NOTE_LENGTH, 'a'));
});

test('keeps the oldest and the new messages at MAX_EVIDENCE_MESSAGES', () => {
  const messages = Array.from({ length: MAX_EVIDENCE_MESSAGES }, (_, index) => buildMessage(index));
  const newMessage = buildMessage(MAX_EVIDENCE_MESSAGES);

  const { evidence } = mergeReport({ ...REPORT, evidence: { messages } }, FIRST_INPUT, [
    newMessage,
  ]);

  expect(evidence.messages).toEqual([...messages.slice(0, -1), newMessage]);
});
