import { getMessagesPath } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

export const buildBodies = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

/** Writes one message for each of `bodies`, 1 µs apart. */
export async function seedMessages(
  { firestore },
  conversationId: string,
  senderId: string,
  bodies: string[],
) {
  const { seconds, nanoseconds } = Timestamp.now();
  const batch = firestore.batch();
  bodies.forEach((body, index) => {
    const clientId = randomUUID();
    const createdAt = new Timestamp(seconds, nanoseconds + index * 1000);
    const messageRef = firestore.collection(getMessagesPath(conversationId)).doc(clientId);
    batch.set(messageRef, { senderId, body, clientId, createdAt });
  });
  await batch.commit();
}

/** Oldest first. */
export async function readMessageBodies({ firestore }, conversationId: string) {
  const messages = firestore.collection(getMessagesPath(conversationId));
  return (await messages.orderBy('createdAt').get()).docs.map((message) => message.get('body'));
}
