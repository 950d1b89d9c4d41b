import { getConversationPath } from '@barsati/domain';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { seedConversation, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { enterText, openTab, pressButton } from '../../support/interactions';
import { readDocument } from '../../support/readDocuments';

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

export const readConversation = (conversationId: string) =>
  readDocument(admin, getConversationPath(conversationId));

export async function openThread(otherUserName: string) {
  await openTab('Chats');
  await pressButton(new RegExp(`^${otherUserName}, `));
  await screen.findByRole('button', { name: 'Chat menu' });
}

/** Starts the app as `user` on a short thread, with no screen under it, and waits for its messages. */
export async function launchThread(app, user: { id: string }, conversationId: string) {
  const backend = await app.launch(user, [{ name: 'ChatThread', params: { conversationId } }]);
  await screen.findByRole('button', { name: 'Chat menu' });
  await screen.findByText('Never pay before you visit');
  return backend;
}

export async function sendText(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

/** Waits for a message with a status: Received, Sending, Sent, Read or Not sent. */
export function findMessage(status: string, body: string) {
  return screen.findByLabelText(new RegExp(`^${status}: ${body.replaceAll('?', '\\?')},`));
}
