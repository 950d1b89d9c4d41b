import type { FirebaseClients } from './clients';

export interface ConversationsApi {}

export function createConversationsApi({ firestore }: FirebaseClients): ConversationsApi {
  return {};
}
