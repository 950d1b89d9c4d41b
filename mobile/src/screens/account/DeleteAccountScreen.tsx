import { useState, type ReactElement } from 'react';

import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, ConfirmationSheet, Screen, ScreenHeader, Text } from '../../components/ui';
import { useAccountDeletion } from '../../hooks/accountDeletion';
import { useIsOffline } from '../../hooks/device';
import { InfoCard } from './InfoCard';
import { DELETION_SECTIONS } from './privacyText';

export function DeleteAccountScreen(): ReactElement {
  const isOffline = useIsOffline();
  const { deleteAccount, isDeleting, error } = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  const offlineBanner = <OfflineBanner message="Connect to delete your account." />;
  const footer = (
    <>
      {offlineBanner}
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={footer}
      isScrollable
      className="gap-3"
    >
      <Text color="muted" className="px-1">
        {"This can't be undone. If you sign in again, you start with a new, empty profile."}
      </Text>
      {DELETION_SECTIONS.map((section) => (
        <InfoCard key={section.title} {...section} />
      ))}
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="Your profile, posts, photos, sent messages and saved places will be gone for good."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isBusy={isDeleting}
        isConfirmDisabled={isOffline}
        onConfirm={deleteAccount}
        // A request that has been sent cannot be cancelled, so the sheet stays until its result.
        onClose={() => setIsConfirming(isDeleting)}
      >
        {offlineBanner}
        <FailureBanner error={error} />
      </ConfirmationSheet>
    </Screen>
  );
}
