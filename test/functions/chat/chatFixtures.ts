import { conversationSchema, getConversationPath, parseDocument } from '@barsati/domain';

import { seedConversation, seedListing } from '../../../dev/factories/documents';
import { seedPushUser } from '../notifications/pushFixtures';

export async function seedParticipants(server) {
  const [seeker, owner] = await Promise.all([
    seedPushUser(server, { name: 'Ananya Rao' }),
    seedPushUser(server, { name: 'Vikram Shah' }),
  ]);
  return { seeker, owner };
}

export async function seedThread(server, conversationOverrides = {}) {
  const { seeker, owner } = await seedParticipants(server);
  const listing = await seedListing(server, { ownerId: owner.id });
  const { id } = await seedConversation(server, listing, seeker.id, conversationOverrides);
  return { seeker, owner, listing, conversationId: id };
}

export function getConversationRef(server, conversationId) {
  return server.firestore.doc(getConversationPath(conversationId));
}

export async function readConversation(server, conversationId) {
  return parseDocument(conversationSchema, await getConversationRef(server, conversationId).get());
}

export function expectRefusal(callPromise, reason) {
  return expect(callPromise).rejects.toMatchObject({ details: { reason } });
}
