import type { FirebaseClients } from './clients';

export interface SavedSearchesApi {}

export function createSavedSearchesApi({ firestore }: FirebaseClients): SavedSearchesApi {
  return {};
}
