import { useState, type ReactElement } from 'react';

import {
  useBlockChangeToast,
  useBlockedUserIds,
  useSetBlockMutation,
  type BlockChange,
} from '../../hooks/blocks';
import { useIsOffline } from '../../hooks/device';
import { usePublicProfile } from '../../hooks/profiles';
import { getFirstName } from '../../text/formats';
import { FailureBanner } from '../states/FailureBanner';
import { OfflineBanner } from '../states/OfflineBanner';
import { ConfirmationSheet } from '../ui';

const BLOCK_CONTENT = {
  confirmLabel: 'Block',
  confirmVariant: 'danger',
  message:
    "You won't be able to message each other or find each other's posts, and any planned visit is cancelled. You can unblock them at any time.",
} as const;

const UNBLOCK_CONTENT = {
  confirmLabel: 'Unblock',
  confirmVariant: 'primary',
  message: "You'll be able to message each other and find each other's posts again.",
} as const;

interface BlockSheetProps {
  isOpen: boolean;
  onClose: () => void;
  userId: string;
}

/** Confirms a block of `userId`, or its removal when that user is already blocked. */
export function BlockSheet({ isOpen, onClose, userId }: BlockSheetProps): ReactElement {
  const { profile } = usePublicProfile(userId);
  const isBlocked = useBlockedUserIds().includes(userId);
  const isOffline = useIsOffline();
  const showChangeToast = useBlockChangeToast();
  const [setBlock, { isLoading, error, reset }] = useSetBlockMutation();
  // `isBlocked` follows the local write before the server confirms it, so a started change is kept.
  const [startedChange, setStartedChange] = useState<BlockChange | null>(null);

  const change = startedChange ?? { userId, isBlocked: !isBlocked };
  const content = change.isBlocked ? BLOCK_CONTENT : UNBLOCK_CONTENT;
  const name = profile ? getFirstName(profile.name) : 'this user';

  function closeSheet(): void {
    onClose();
    reset();
    setStartedChange(null);
  }

  async function saveChange(): Promise<void> {
    setStartedChange(change);
    const result = await setBlock(change);
    if (result.error) return;
    closeSheet();
    showChangeToast(change, name);
  }

  return (
    <ConfirmationSheet
      {...content}
      isOpen={isOpen}
      title={`${content.confirmLabel} ${name}?`}
      isBusy={isLoading}
      isConfirmDisabled={isOffline}
      onConfirm={saveChange}
      onClose={closeSheet}
    >
      <OfflineBanner message="Connect to change this." />
      <FailureBanner error={error} />
    </ConfirmationSheet>
  );
}
