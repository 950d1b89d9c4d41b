import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { appendFile, mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_EMULATORS, getEmulatorFunctionsUrl } from '../emulators';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import { createFakePushService, type SentPush } from '../fakes/fakePushService';

// The bundle of this file is dev/functions/dist/index.js.
const DATA_DIRECTORY = resolve(__dirname, '../../.data');

async function appendRecord(fileName: string, record: object): Promise<void> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await appendFile(join(DATA_DIRECTORY, fileName), `${JSON.stringify(record)}\n`);
}

async function sendCode(recipient: string, code: string): Promise<void> {
  console.log(`Sign-in code for ${recipient}: ${code}`);
  await appendRecord('sent-codes.jsonl', { recipient, code });
}

async function logPush(push: SentPush): Promise<void> {
  console.log(`Push to ${push.token.value}: ${push.title}: ${push.body}`);
  await appendRecord('sent-pushes.jsonl', push);
}

initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  emailSender: { sendCode },
  smsSender: { sendCode },
  mediaStore: createDiskMediaStore(
    join(DATA_DIRECTORY, 'media'),
    getEmulatorFunctionsUrl('127.0.0.1', DEV_EMULATORS),
  ),
  pushService: createFakePushService(logPush),
  getHmacSecret: () => 'dev-hmac-secret',
  getCurrentTime: Date.now,
  secretNames: { hmac: [], codeSenders: [], push: [] },
});
