import type { PostType } from '@barsati/domain';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ui';

const MESSAGES: Record<PostType, string> = {
  listing: 'The details and photos that you added to it will be lost.',
  requirement: 'The details that you added to it will be lost.',
};

interface DiscardDraftSheetProps {
  postType: PostType;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardDraftSheet({
  postType,
  ...sheetProps
}: DiscardDraftSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Discard your draft?"
      message={MESSAGES[postType]}
      confirmLabel="Discard draft"
      cancelLabel="Keep draft"
      {...sheetProps}
    />
  );
}
