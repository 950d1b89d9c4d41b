import { DEFAULT_SETTINGS, getProfilePath, getSettingsPath, type Profile } from '@barsati/domain';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import * as adminApp from 'firebase-admin/app';
import * as adminFirestore from 'firebase-admin/firestore';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { toDocumentData } from '../../dev/factories/documentData';
import { buildProfile } from '../../dev/factories/values';

export type Outcome = 'allowed' | 'denied';

export interface RulesUser {
  id: string;
  client: Firestore;
}

/** Rethrows any error other than a denial, so that a malformed request cannot pass as one. */
export async function getOutcome(request: Promise<unknown>): Promise<Outcome> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Repeats `unit` and pads the result to exactly `length` UTF-16 units. */
export function buildText(unit: string, length: number): string {
  return unit.repeat(Math.floor(length / unit.length)).padEnd(length, 'a');
}

/**
 * Loads firestore.rules into an emulator project for the calling file. `firestore` bypasses the
 * rules. Clients use Firestore Lite, because the emulator corrupts the full SDK's gRPC Listen frames.
 */
export function setUpRulesProject() {
  const projectId = `demo-${randomUUID()}`;
  const serverApp = adminApp.initializeApp({ projectId }, projectId);
  const firestore = adminFirestore.getFirestore(serverApp);
  const clientApps: FirebaseApp[] = [];
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each denial as a warning.
    setLogLevel('error');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });

  afterAll(async () => {
    await Promise.all(clientApps.map(deleteApp));
    await firestore.terminate();
    await adminApp.deleteApp(serverApp);
    await environment.cleanup();
  });

  /** Without `mockUserToken`, the client is signed out. */
  function createClient(mockUserToken?: { sub: string } | string): Firestore {
    const app = initializeApp({ projectId }, randomUUID());
    clientApps.push(app);
    const client = getFirestore(app);
    const { host, port } = environment.emulators.firestore;
    connectFirestoreEmulator(client, host, port, { mockUserToken });
    return client;
  }

  async function createUser(overrides: Partial<Profile> = {}): Promise<RulesUser> {
    const profile = buildProfile(overrides);
    await firestore
      .batch()
      .set(firestore.doc(getProfilePath(profile.id)), toDocumentData(profile))
      .set(firestore.doc(getSettingsPath(profile.id)), DEFAULT_SETTINGS)
      .commit();
    return { id: profile.id, client: createClient({ sub: profile.id }) };
  }

  return { firestore, createClient, createUser };
}
