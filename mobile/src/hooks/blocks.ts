import { createSelector } from '@reduxjs/toolkit';

import { useToast } from '../components/ui';
import { useSetBlockMutation, type BlockChange } from '../store/endpoints/blocks';
import { selectBlocks } from '../store/slices/blocks';
import { selectUserId } from '../store/slices/session';
import { getFailureMessage } from '../text/failureMessages';
import { useAppSelector } from './store';

export { useSetBlockMutation, type BlockChange } from '../store/endpoints/blocks';

const selectBlockedUserIds = createSelector([selectBlocks, selectUserId], (blocks, userId) =>
  blocks.filter(({ blockerId }) => blockerId === userId).map(({ blockedId }) => blockedId),
);

/** The users whom the signed-in user has blocked. Blocks against that user are left out. */
export function useBlockedUserIds(): string[] {
  return useAppSelector(selectBlockedUserIds);
}

/** Returns a function that confirms a saved change in a toast, with Undo. */
export function useBlockChangeToast(): (change: BlockChange, name: string) => void {
  const showToast = useToast();
  const [setBlock] = useSetBlockMutation();

  async function undoChange({ userId, isBlocked }: BlockChange): Promise<void> {
    const { error } = await setBlock({ userId, isBlocked: !isBlocked });
    if (error) showToast({ tone: 'danger', message: getFailureMessage(error) });
  }

  return (change, name) =>
    showToast({
      message: `${change.isBlocked ? 'Blocked' : 'Unblocked'} ${name}`,
      action: { label: 'Undo', onPress: () => undoChange(change) },
    });
}
