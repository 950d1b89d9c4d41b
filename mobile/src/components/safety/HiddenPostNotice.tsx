import type { HiddenReason } from '@barsati/domain';

export function HiddenPostNotice(_props: { reason: HiddenReason | null }): null {
  return null;
}
