import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runOperator } from './operatorCommands';

runOperator(process.argv.slice(2), (projectId) => {
  initializeApp({ projectId });
  return { auth: getAuth(), firestore: getFirestore() };
}).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
