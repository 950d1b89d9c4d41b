import {
  conversationSchema,
  getConversationPath,
  getSettingsPath,
  type Conversation,
} from '@barsati/domain';
import {
  collection,
  doc,
  getAggregateFromServer,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  sum,
  Timestamp,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { toFailure } from './failure';
import { watchDocument, watchDocuments, type Subscription } from './reads';
import { applyTimeout } from './timeout';

export const CONVERSATION_FILTERS = ['all', 'unread', 'ownPosts'] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

const FILTER_CONSTRAINTS: Record<ConversationFilter, (userId: string) => QueryConstraint> = {
  all: (userId) => where('participantIds', 'array-contains', userId),
  unread: (userId) => where('unreadUserIds', 'array-contains', userId),
  ownPosts: (userId) => where('participantB', '==', userId),
};

export interface ConversationsApi {
  /** The `maxCount` most recent conversations that have a message or a visit. */
  watchConversations: (
    userId: string,
    filter: ConversationFilter,
    maxCount: number,
  ) => Subscription<Conversation[]>;
  /** Null when the conversation is missing, or the user is not a participant. */
  watchConversation: (conversationId: string) => Subscription<Conversation | null>;
  /** Sums the unread messages and unseen visits on the server, without reading the conversations. */
  fetchTotalUnreadCount: (userId: string) => Promise<number>;
  /** Takes or renews the lease that suppresses a thread's pushes. Null releases it. */
  setOpenConversation: (userId: string, conversationId: string | null) => Promise<void>;
}

export function createConversationsApi({ firestore }: FirebaseClients): ConversationsApi {
  const conversations = collection(firestore, 'conversations');

  async function sumUnreadCounts(userId: string, suffix: 'A' | 'B'): Promise<number> {
    const unreadQuery = query(
      conversations,
      FILTER_CONSTRAINTS.unread(userId),
      where(`participant${suffix}`, '==', userId),
    );
    const snapshot = await applyTimeout(
      getAggregateFromServer(unreadQuery, { unreadCount: sum(`unreadCount${suffix}`) }),
    );
    return snapshot.data().unreadCount;
  }

  async function countUnseenVisits(userId: string): Promise<number> {
    const unseenQuery = query(
      conversations,
      FILTER_CONSTRAINTS.unread(userId),
      where('visit.unseenByUserId', '==', userId),
    );
    const snapshot = await applyTimeout(getCountFromServer(unseenQuery));
    return snapshot.data().count;
  }

  return {
    watchConversations: (userId, filter, maxCount) =>
      watchDocuments(
        query(
          conversations,
          FILTER_CONSTRAINTS[filter](userId),
          where('lastMessageAt', '>', Timestamp.fromMillis(0)),
          orderBy('lastMessageAt', 'desc'),
          limit(maxCount),
        ),
        conversationSchema,
      ),
    watchConversation(conversationId) {
      const reference = doc(firestore, getConversationPath(conversationId));
      const subscribe = watchDocument(reference, conversationSchema);
      return (onValue, onError) =>
        subscribe(onValue, (error) =>
          toFailure(error).reason === 'not_allowed' ? onValue(null) : onError(error),
        );
    },
    async fetchTotalUnreadCount(userId) {
      const [initiatorCount, posterCount, visitCount] = await Promise.all([
        sumUnreadCounts(userId, 'A'),
        sumUnreadCounts(userId, 'B'),
        countUnseenVisits(userId),
      ]);
      return initiatorCount + posterCount + visitCount;
    },
    setOpenConversation: (userId, conversationId) =>
      applyTimeout(
        updateDoc(doc(firestore, getSettingsPath(userId)), {
          openConversationId: conversationId,
          openConversationRenewedAt: conversationId === null ? null : serverTimestamp(),
        }),
      ),
  };
}
