import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  onConfirm,
  isBusy,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
