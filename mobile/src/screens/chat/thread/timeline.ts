import {
  getLastReadTime,
  getOtherParticipantId,
  getVisitChangeTime,
  type Message,
  type Visit,
} from '@barsati/domain';
import { startOfDay } from 'date-fns/startOfDay';

import type { QueuedMessage } from '../../../hooks/messageQueue';
import type { Thread } from '../../../hooks/thread';

export type MessageStatus = 'received' | 'sending' | 'sent' | 'read' | 'failed';

type TimelineContent =
  | { type: 'day' }
  | { type: 'message'; message: Message; status: MessageStatus }
  | { type: 'failedMessage'; message: QueuedMessage }
  | { type: 'visit'; visit: Visit };

export type TimelineItem = TimelineContent & { key: string; time: number };

type TimelineSource = Pick<
  Thread,
  'conversation' | 'messages' | 'acknowledgedMessages' | 'queuedMessages' | 'isComplete'
>;

function toMessageItem(message: Message, status: MessageStatus): TimelineItem {
  return { type: 'message', key: message.id, time: message.createdAt, message, status };
}

function toQueuedItem(message: QueuedMessage): TimelineItem {
  if (message.failureReason === undefined) return toMessageItem(message, 'sending');
  return { type: 'failedMessage', key: message.id, time: message.createdAt, message };
}

/** Oldest first. Omits a visit that precedes the loaded messages while older ones remain. */
function buildServerItems(
  { conversation, messages, isComplete }: TimelineSource,
  userId: string,
): TimelineItem[] {
  if (conversation === undefined) return [];
  const readTime = getLastReadTime(conversation, getOtherParticipantId(conversation, userId)) ?? 0;

  function getStatus({ senderId, createdAt }: Message): MessageStatus {
    if (senderId !== userId) return 'received';
    return createdAt <= readTime ? 'read' : 'sent';
  }

  const items = messages.map((message) => toMessageItem(message, getStatus(message))).reverse();
  const { visit } = conversation;
  if (visit === null) return items;
  const changeTime = getVisitChangeTime(visit);
  const visitIndex = items.filter(({ time }) => time <= changeTime).length;
  // Each change is a new row, because `maintainVisibleContentPosition` follows a row that moves.
  if (visitIndex > 0 || isComplete)
    items.splice(visitIndex, 0, {
      type: 'visit',
      key: `visit-${visit.id}-${visit.status}`,
      time: changeTime,
      visit,
    });
  return items;
}

/** The day never goes back, although a queued message can be older than the message before it. */
function insertDaySeparators(items: TimelineItem[]): TimelineItem[] {
  let currentDayStart = -Infinity;
  return items.flatMap((item) => {
    const dayStart = startOfDay(item.time).getTime();
    if (dayStart <= currentDayStart) return item;
    currentDayStart = dayStart;
    return [{ type: 'day', key: `day-${dayStart}`, time: dayStart }, item];
  });
}

/** The rows of a thread, newest first, as an inverted list takes them. */
export function buildTimeline(source: TimelineSource, userId: string): TimelineItem[] {
  const deliveredIds = new Set(source.messages.map(({ id }) => id));
  const localItems = [
    ...source.acknowledgedMessages.map((message) => toMessageItem(message, 'sent')),
    ...source.queuedMessages.map(toQueuedItem),
  ].filter(({ key }) => !deliveredIds.has(key));
  return insertDaySeparators([...buildServerItems(source, userId), ...localItems]).reverse();
}
