import { getConversationPath, getMessagesPath, getSettingsPath } from '@barsati/domain';
import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { seedConversation, seedUser } from '../../../dev/factories/documents';
import {
  buildPushReceipt,
  getPushReceiptRef,
} from '../../../functions/src/notifications/pushReceipts';
import { admin } from '../../support/admin';
import { enterText, openTab, pressButton } from '../../support/interactions';

export async function seedParticipants(app, { owner: ownerOverrides = {}, listing = {} } = {}) {
  const [seeker, owner] = await Promise.all([
    seedUser(admin, { name: 'Ananya Rao' }),
    seedUser(admin, { name: 'Meera Nair', ...ownerOverrides }),
  ]);
  return { seeker, owner, listing: await app.seedListing({ ownerId: owner.id, ...listing }) };
}

export function buildLastMessageFields(senderId: string, lastMessageAt = Date.now() - 60_000) {
  return { lastMessage: { id: randomUUID(), senderId, body: 'Hello' }, lastMessageAt };
}

/** A conversation that Chats lists, between Ananya Rao and Meera Nair, who owns the listing. */
export async function seedChat(app, overrides = {}) {
  const participants = await seedParticipants(app, overrides);
  const { seeker, listing } = participants;
  const { id } = await seedConversation(
    admin,
    listing,
    seeker.id,
    buildLastMessageFields(seeker.id),
  );
  return { ...participants, conversationId: id };
}

/**
 * Returns message ids that the trigger skips, because their receipts exist. A burst of triggers
 * contends for the conversation's lock, which delays every other test on the emulator.
 */
export async function seedSkippedMessageIds(conversationId: string, count: number) {
  const conversationRef = admin.firestore.doc(getConversationPath(conversationId));
  const messageIds = Array.from({ length: count }, () => randomUUID());
  const batch = admin.firestore.batch();
  for (const messageId of messageIds)
    batch.set(getPushReceiptRef(conversationRef, messageId), buildPushReceipt(Date.now()));
  await batch.commit();
  return messageIds;
}

/** Writes messages 1 µs apart, and leaves the conversation unchanged. */
export async function seedMessages(conversationId: string, senderId: string, bodies: string[]) {
  const messageIds = await seedSkippedMessageIds(conversationId, bodies.length);
  const { seconds, nanoseconds } = Timestamp.now();
  const batch = admin.firestore.batch();
  bodies.forEach((body, index) => {
    const clientId = messageIds[index];
    const createdAt = new Timestamp(seconds, nanoseconds + index * 1000);
    const messageRef = admin.firestore.collection(getMessagesPath(conversationId)).doc(clientId);
    batch.set(messageRef, { senderId, body, clientId, createdAt });
  });
  await batch.commit();
}

export const buildBodies = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export async function readMessageBodies(conversationId: string) {
  const messages = admin.firestore.collection(getMessagesPath(conversationId));
  return (await messages.orderBy('createdAt').get()).docs.map((message) => message.get('body'));
}

export async function readConversation(conversationId: string) {
  return (await admin.firestore.doc(getConversationPath(conversationId)).get()).data();
}

export async function readOpenConversationId(userId: string) {
  return (await admin.firestore.doc(getSettingsPath(userId)).get()).get('openConversationId');
}

export async function openThread(otherUserName: string) {
  await openTab('Chats');
  await pressButton(new RegExp(`^${otherUserName}, `));
  await screen.findByRole('button', { name: 'Chat menu' });
}

export async function sendText(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

/** Waits for a message with a status: Received, Sending, Sent, Read or Not sent. */
export function findMessage(status: string, body: string) {
  return screen.findByLabelText(new RegExp(`^${status}: ${body.replaceAll('?', '\\?')},`));
}
