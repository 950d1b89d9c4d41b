import { conversationSchema, DAY_MS, getConversationPath, type Visit } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedConversation, seedListing } from '../../../dev/factories/documents';
import { readParsedDocument } from '../../support/readDocuments';
import { seedPushUser } from './pushes';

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

export function readConversation(server, conversationId) {
  return readParsedDocument(server, conversationSchema, getConversationPath(conversationId));
}

export function buildVisit(proposerId: string, overrides: Partial<Visit> = {}): Visit {
  return {
    id: randomUUID(),
    proposerId,
    proposedAt: Date.now() - DAY_MS,
    startsAt: Date.now() + DAY_MS,
    status: 'proposed',
    statusChangedAt: null,
    unseenByUserId: null,
    ...overrides,
  };
}
