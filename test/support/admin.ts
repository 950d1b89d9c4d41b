import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '../../dev/emulators';

const adminApp = initializeApp({ projectId: DEV_PROJECT_ID }, 'test-admin');

/** Admin access to the project that the Functions emulator serves. */
export const admin = { auth: getAuth(adminApp), firestore: getFirestore(adminApp) };
