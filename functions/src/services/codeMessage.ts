import { CODE_LIFETIME_MS, MINUTE_MS } from '@barsati/domain';

/** Fits one SMS segment. An Indian gateway delivers it only when it matches a DLT template. */
export function buildCodeMessage(code: string): string {
  const lifetimeMinutes = CODE_LIFETIME_MS / MINUTE_MS;
  return `${code} is your Barsati sign-in code. It works for ${lifetimeMinutes} minutes. Never share it with anyone.`;
}
