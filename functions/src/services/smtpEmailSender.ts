import { SECOND_MS } from '@barsati/domain';
import { createTransport } from 'nodemailer';

import { buildCodeMessage } from './codeMessage';
import { getRequiredVariable } from './configuration';
import type { EmailSender } from './services';

export const SMTP_SECRET_NAME = 'SMTP_URL';
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpEmailSender(): EmailSender {
  return {
    async sendCode(emailAddress, code) {
      const transport = createTransport({
        url: getRequiredVariable(SMTP_SECRET_NAME),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        from: getRequiredVariable('EMAIL_FROM'),
        to: emailAddress,
        subject: `${code} is your Barsati sign-in code`,
        text: `${buildCodeMessage(code)}\n\nIf you didn't ask for it, you can ignore this email.`,
      });
    },
  };
}
