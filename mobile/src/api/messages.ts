import type { FirebaseClients } from './clients';

export interface MessagesApi {}

export function createMessagesApi({ firestore }: FirebaseClients): MessagesApi {
  return {};
}
