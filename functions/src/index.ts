import { getDeployedFunctionsUrl } from '@barsati/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';

import { createFunctions } from './createFunctions';
import { getRequiredVariable } from './services/configuration';
import { createFirestoreMediaStore } from './services/firestoreMediaStore';
import { createGatewaySmsSender, SMS_SECRET_NAME } from './services/gatewaySmsSender';
import { createPushService, PUSH_SECRET_NAMES } from './services/push/pushService';
import { createSmtpEmailSender, SMTP_SECRET_NAME } from './services/smtpEmailSender';

const HMAC_SECRET_NAME = 'HMAC_SECRET';

initializeApp();
const firestore = getFirestore();

module.exports = createFunctions({
  firestore,
  auth: getAuth(),
  emailSender: createSmtpEmailSender(),
  smsSender: createGatewaySmsSender(),
  mediaStore: createFirestoreMediaStore(firestore, () =>
    getDeployedFunctionsUrl(getRequiredVariable('GCLOUD_PROJECT')),
  ),
  pushService: createPushService(getMessaging()),
  getHmacSecret: () => getRequiredVariable(HMAC_SECRET_NAME),
  getCurrentTime: Date.now,
  secretNames: {
    hmac: [HMAC_SECRET_NAME],
    codeSenders: [SMTP_SECRET_NAME, SMS_SECRET_NAME],
    push: PUSH_SECRET_NAMES,
  },
});
