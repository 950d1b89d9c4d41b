import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '../functions/src/core/context';
import { DEV_EMULATORS, DEV_HMAC_SECRET, getEmulatorFunctionsUrl } from './emulators';
import { createDiskMediaStore } from './fakes/diskMediaStore';
import { createFakePushService, type SentPush } from './fakes/fakePushService';

/** The server's context with a fake for each outside service. The fakes write to `dataDirectory`. */
export function createDevContext(app: App, dataDirectory: string): ServerContext {
  async function appendRecord(fileName: string, record: object): Promise<void> {
    await mkdir(dataDirectory, { recursive: true });
    await appendFile(join(dataDirectory, fileName), `${JSON.stringify(record)}\n`);
  }

  async function sendCode(recipient: string, code: string): Promise<void> {
    console.log(`Sign-in code for ${recipient}: ${code}`);
    await appendRecord('sent-codes.jsonl', { recipient, code });
  }

  async function logPush(push: SentPush): Promise<void> {
    console.log(`Push to ${push.token.value}: ${push.title}: ${push.body}`);
    await appendRecord('sent-pushes.jsonl', push);
  }

  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: { sendCode },
    smsSender: { sendCode },
    mediaStore: createDiskMediaStore(
      join(dataDirectory, 'media'),
      getEmulatorFunctionsUrl('127.0.0.1', DEV_EMULATORS),
    ),
    pushService: createFakePushService(logPush),
    getHmacSecret: () => DEV_HMAC_SECRET,
    getCurrentTime: Date.now,
    secretNames: { hmac: [], codeSenders: [], push: [] },
  };
}
