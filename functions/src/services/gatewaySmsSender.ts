import { SECOND_MS } from '@barsati/domain';

import { buildCodeMessage } from './codeMessage';
import { ConfigurationError, getRequiredVariable } from './configuration';
import type { SmsSender } from './services';

export const SMS_SECRET_NAME = 'SMS_GATEWAY_URL';
const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

class SmsGatewayError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number) {
    super(`The SMS gateway replied with HTTP ${responseCode}`);
    this.responseCode = responseCode;
  }
}

function buildGatewayUrl(recipient: string, text: string): string {
  const template = getRequiredVariable(SMS_SECRET_NAME);
  if (!template.includes('{recipient}') || !template.includes('{text}')) {
    throw new ConfigurationError(`${SMS_SECRET_NAME} must contain {recipient} and {text}`);
  }
  return template
    .replaceAll('{recipient}', encodeURIComponent(recipient))
    .replaceAll('{text}', encodeURIComponent(text));
}

export function createGatewaySmsSender(): SmsSender {
  return {
    async sendCode(phoneNumber, code) {
      const response = await fetch(buildGatewayUrl(phoneNumber, buildCodeMessage(code)), {
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new SmsGatewayError(response.status);
    },
  };
}
