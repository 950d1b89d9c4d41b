import { MAX_NOTE_LENGTH, type CallableInput, type Message, type Report } from '@barsati/domain';

type ReportDetails = Pick<Report, 'reason' | 'note'>;
type Evidence = Report['evidence'];

export const MAX_EVIDENCE_MESSAGES = 100;
/** With the messages, this keeps a report under Firestore's limit of 1 MiB. */
export const MAX_EVIDENCE_TEXT_LENGTH = 50_000;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Oldest first. Beyond `MAX_EVIDENCE_MESSAGES`, keeps `newMessages` and the oldest stored ones. */
function mergeMessages(storedMessages: Message[], newMessages: Message[]): Message[] {
  // A sender can reuse an id in another conversation, so `createdAt` is compared too.
  const otherMessages = storedMessages.filter(
    (stored) =>
      !newMessages.some(({ id, createdAt }) => id === stored.id && createdAt === stored.createdAt),
  );
  return [
    ...otherMessages.slice(0, MAX_EVIDENCE_MESSAGES - newMessages.length),
    ...newMessages,
  ].sort((first, second) => first.createdAt - second.createdAt);
}

/** Appends the target's text when it has been edited since the stored copy. */
function mergeText(stored: Evidence, { title, text }: Evidence): string {
  const revision = `\n\nEdited to:\n${title}\n${text}`;
  const isKnown =
    (stored.title === title && stored.text === text) || stored.text.includes(revision);
  if (isKnown || stored.text.length + revision.length > MAX_EVIDENCE_TEXT_LENGTH)
    return stored.text;
  return stored.text + revision;
}

function formatEarlierDetails({ reason, note }: ReportDetails): string {
  return `Earlier report (${reason}). ${note}`.trim();
}

/** The stored details follow the new note, cut to the length that phones of release 1.0.0 parse. */
function mergeDetails(stored: ReportDetails, input: ReportDetails): ReportDetails {
  const isLatest = stored.reason === input.reason && stored.note.startsWith(input.note);
  if (isLatest || stored.note.includes(formatEarlierDetails(input))) {
    return { reason: stored.reason, note: stored.note };
  }
  const note = `${input.note}\n\n${formatEarlierDetails(stored)}`
    .trim()
    .slice(0, MAX_NOTE_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '');
  return { reason: input.reason, note };
}

/** The fields of `report` once its reporter has reported the target again with `input`. */
export function mergeReport(
  report: Report,
  input: CallableInput<'createReport'>,
  evidence: Evidence,
): Partial<Report> {
  return {
    ...mergeDetails(report, input),
    conversationId: report.conversationId ?? input.conversationId,
    evidence: {
      ...report.evidence,
      text: mergeText(report.evidence, evidence),
      messages: mergeMessages(report.evidence.messages, evidence.messages),
    },
  };
}
