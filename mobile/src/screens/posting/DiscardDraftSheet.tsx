import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ui';

interface DiscardDraftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardDraftSheet(props: DiscardDraftSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Discard your draft?"
      message="Everything that you added to it will be lost."
      confirmLabel="Discard draft"
      cancelLabel="Keep draft"
      {...props}
    />
  );
}
