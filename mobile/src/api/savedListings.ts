import type { FirebaseClients } from './clients';

export interface SavedListingsApi {}

export function createSavedListingsApi({ firestore }: FirebaseClients): SavedListingsApi {
  return {};
}
