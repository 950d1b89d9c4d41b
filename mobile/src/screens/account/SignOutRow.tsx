import { useState, type ReactElement } from 'react';

import { ConfirmationSheet, MenuRow } from '../../components/ui';
import { useSignOut } from '../../hooks/session';
import { formatCount, formatList } from '../../text/formats';

/** Signs out at once, unless that would discard a draft or unsent messages. */
export function SignOutRow(): ReactElement {
  const { signOut, hasListingDraft, hasRequirementDraft, unsentMessageCount } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const unsavedItems = [];
  if (hasListingDraft) unsavedItems.push('your draft listing');
  if (hasRequirementDraft) unsavedItems.push('your draft requirement');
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
        message={`This discards ${formatList(unsavedItems)}.`}
        confirmLabel="Discard and sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
