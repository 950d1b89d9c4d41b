import { refusalSchema } from '@barsati/domain';
import { HttpsError } from 'firebase-functions/https';

export function expectRefusal(callPromise, reason, details = {}) {
  return expect(callPromise).rejects.toMatchObject({ details: { reason, ...details } });
}

/** `accepted`, the refusal's reason, or `internal`, which is how a client sees any other error. */
export async function getCallOutcome(callPromise): Promise<string> {
  try {
    await callPromise;
    return 'accepted';
  } catch (error) {
    if (!(error instanceof HttpsError) || error.code === 'internal') return `internal: ${error}`;
    return refusalSchema.parse(error.details).reason;
  }
}
