import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../../components/ui';
import { useDraftActions } from '../../../hooks/draft';

interface DiscardDraftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscarded: () => void;
}

export function DiscardDraftSheet({
  onDiscarded,
  ...sheetProps
}: DiscardDraftSheetProps): ReactElement {
  const { discardDraft } = useDraftActions();
  return (
    <ConfirmationSheet
      title="Discard your draft?"
      message="The details and photos that you added to it will be lost."
      confirmLabel="Discard draft"
      cancelLabel="Keep draft"
      onConfirm={() => {
        discardDraft();
        onDiscarded();
      }}
      {...sheetProps}
    />
  );
}
