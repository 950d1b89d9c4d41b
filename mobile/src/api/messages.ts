import {
  getMessagesPath,
  messageSchema,
  parseDocument,
  timestampSchema,
  type Message,
  type Page,
} from '@barsati/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { RequestError, toFailure } from './failure';
import { fetchDenialReason } from './messageDenial';
import { fetchDocument, fetchSnapshots, watchQuery, type Subscription } from './reads';
import { applyTimeout } from './timeout';

export const MESSAGE_PAGE_SIZE = 30;
const MAX_SEND_ATTEMPTS = 3;

export interface MessageCursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

/** Newest first. */
export interface MessagePage extends Page<Message, MessageCursor> {
  /** This phone's writes that have no server timestamp yet. They are not among the items. */
  pendingMessageIds: string[];
}

export interface MessagesApi {
  /** The newest page. The rules deny this listener until the conversation exists. */
  watchLatestMessages: (conversationId: string) => Subscription<MessagePage>;
  fetchOlderMessages: (conversationId: string, cursor: MessageCursor) => Promise<MessagePage>;
  /** Resolves once the server has the message. Repeating `message.id` sends nothing more. */
  sendMessage: (conversationId: string, message: Omit<Message, 'createdAt'>) => Promise<void>;
}

function toCursor(snapshot: QueryDocumentSnapshot): MessageCursor {
  return { ...timestampSchema.parse(snapshot.get('createdAt')), id: snapshot.id };
}

function toMessagePage(snapshots: QueryDocumentSnapshot[]): MessagePage {
  const lastSnapshotOfFullPage = snapshots[MESSAGE_PAGE_SIZE - 1];
  return {
    items: snapshots
      .filter(({ metadata }) => !metadata.hasPendingWrites)
      .map((snapshot) => parseDocument(messageSchema, snapshot)),
    pendingMessageIds: snapshots
      .filter(({ metadata }) => metadata.hasPendingWrites)
      .map(({ id }) => id),
    nextCursor: lastSnapshotOfFullPage ? toCursor(lastSnapshotOfFullPage) : null,
  };
}

export function createMessagesApi({ firestore }: FirebaseClients): MessagesApi {
  function buildPageQuery(conversationId: string): Query {
    return query(
      collection(firestore, getMessagesPath(conversationId)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(MESSAGE_PAGE_SIZE),
    );
  }

  async function sendMessage(
    conversationId: string,
    message: Omit<Message, 'createdAt'>,
    attemptNumber: number = 1,
  ): Promise<void> {
    const { id, senderId, body } = message;
    const reference = doc(firestore, getMessagesPath(conversationId), id);
    try {
      await applyTimeout(
        setDoc(reference, { senderId, body, clientId: id, createdAt: serverTimestamp() }),
      );
    } catch (error) {
      if (toFailure(error).reason !== 'not_allowed') throw error;
      // The SDK replays an unacknowledged create, which the rules then deny as an update.
      if ((await fetchDocument(reference, messageSchema)) !== null) return;
      const reason = await fetchDenialReason(firestore, conversationId, senderId);
      // A denial has no visible cause when a lookup of the rules failed, or a block was just removed.
      if (reason === 'unknown' && attemptNumber < MAX_SEND_ATTEMPTS)
        return sendMessage(conversationId, message, attemptNumber + 1);
      throw new RequestError({ reason }, `The rules denied the creation of ${reference.path}`);
    }
  }

  return {
    watchLatestMessages: (conversationId) =>
      watchQuery(buildPageQuery(conversationId), toMessagePage),
    async fetchOlderMessages(conversationId, { seconds, nanoseconds, id }) {
      const afterCursor = startAfter(new Timestamp(seconds, nanoseconds), id);
      return toMessagePage(
        await fetchSnapshots(query(buildPageQuery(conversationId), afterCursor)),
      );
    },
    sendMessage,
  };
}
