import type { FirebaseClients } from './clients';

export interface ReportsApi {}

export function createReportsApi({ firestore }: FirebaseClients): ReportsApi {
  return {};
}
