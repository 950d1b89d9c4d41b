import { useState, type ReactElement } from 'react';

import { ConfirmationSheet, MenuRow } from '../../components/ui';
import { useSignOut } from '../../hooks/session';
import { formatCount } from '../../text/formats';

/** Signs out at once, unless that would discard a draft or unsent messages. */
export function SignOutRow(): ReactElement {
  const { signOut, hasDraft, unsentMessageCount } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const unsavedItems = [];
  if (hasDraft) unsavedItems.push('your draft listing');
  if (unsentMessageCount > 0) unsavedItems.push(formatCount(unsentMessageCount, 'unsent message'));

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        hasChevron={false}
        onPress={unsavedItems.length > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={`This discards ${unsavedItems.join(' and ')}.`}
        confirmLabel="Discard and sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
