import type { ReportTarget } from '@barsati/domain';

export function ReportSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
  target: ReportTarget;
  conversationId?: string;
}): null {
  return null;
}
