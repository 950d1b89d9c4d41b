import type { FirebaseClients } from './clients';

export interface RequirementsApi {}

export function createRequirementsApi({ firestore }: FirebaseClients): RequirementsApi {
  return {};
}
