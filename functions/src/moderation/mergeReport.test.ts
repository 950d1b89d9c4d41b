import { MAX_NOTE_LENGTH } from '@barsati/domain';

import { MAX_EVIDENCE_MESSAGES, MAX_EVIDENCE_TEXT_LENGTH, mergeReport } from './mergeReport';

const FIRST_INPUT = { reason: 'spam', note: 'Ads', conversationId: 'chat' };
const SECOND_INPUT = { reason: 'offensive', note: 'Threats', conversationId: 'chat' };
const EVIDENCE = { title: 'Room', text: 'Sunny', messages: [] };
const REPORT = { ...FIRST_INPUT, evidence: EVIDENCE };

const buildMessage = (index: number) => ({ id: `message-${index}`, createdAt: index });

test.each([FIRST_INPUT, SECOND_INPUT])('a retry of the $reason report changes nothing', (input) => {
  const evidence = { ...EVIDENCE, text: 'Pay first', messages: [buildMessage(0)] };
  const report = mergeReport(REPORT, SECOND_INPUT, evidence);

  expect(mergeReport(report, input, evidence)).toEqual(report);
});

test('keeps the first and the edited text of the target', () => {
  const { evidence } = mergeReport(REPORT, SECOND_INPUT, { ...EVIDENCE, text: 'Pay first' });

  expect(evidence.text).toBe('Sunny\n\nEdited to:\nRoom\nPay first');
});

test('appends no text beyond MAX_EVIDENCE_TEXT_LENGTH', () => {
  const evidence = { ...EVIDENCE, text: 'a'.repeat(MAX_EVIDENCE_TEXT_LENGTH) };

  expect(mergeReport({ ...REPORT, evidence }, SECOND_INPUT, EVIDENCE).evidence).toEqual(evidence);
});

test('cuts the earlier note at MAX_NOTE_LENGTH', () => {
  const { note } = mergeReport(
    { ...REPORT, note: 'a'.repeat(MAX_NOTE_LENGTH) },
    SECOND_INPUT,
    EVIDENCE,
  );

  expect(note).toBe('Threats\n\nEarlier report (spam). '.padEnd(MAX_NOTE_LENGTH, 'a'));
});

test('keeps the oldest and the new messages at MAX_EVIDENCE_MESSAGES', () => {
  const messages = Array.from({ length: MAX_EVIDENCE_MESSAGES }, (_, index) => buildMessage(index));
  const newMessage = buildMessage(MAX_EVIDENCE_MESSAGES);

  const { evidence } = mergeReport(
    { ...REPORT, evidence: { ...EVIDENCE, messages } },
    FIRST_INPUT,
    { ...EVIDENCE, messages: [newMessage] },
  );

  expect(evidence.messages).toEqual([...messages.slice(0, -1), newMessage]);
});
