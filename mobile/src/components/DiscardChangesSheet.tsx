import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from './ui';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  title?: string;
  message?: string;
  confirmLabel?: string;
  onDiscard?: () => void;
}

/** While `hasChanges` is true, asks before any way of leaving the screen. */
export function DiscardChangesSheet({
  hasChanges,
  title = 'Discard your changes?',
  message = 'What you changed here has not been saved.',
  confirmLabel = 'Discard changes',
  onDiscard,
}: DiscardChangesSheetProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const route = useRoute();
  usePreventRemove(hasChanges, ({ data }) => {
    setPendingAction(data.action);
    // A sheet shows only on the focused screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });

  function discardChanges(): void {
    onDiscard?.();
    if (pendingAction !== null) navigation.dispatch(pendingAction);
    setPendingAction(null);
  }

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== null}
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
