import type { Listing } from '@barsati/domain';
import type { ReactElement } from 'react';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { ConfirmationSheet, useToast } from '../../../components/ui';
import { useDeleteListingMutation } from '../../../hooks/listings';

interface DeleteListingSheetProps {
  listing: Listing;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteListingSheet({
  listing,
  isOpen,
  onClose,
}: DeleteListingSheetProps): ReactElement {
  const showToast = useToast();
  const [deleteListing, { isLoading, error }] = useDeleteListingMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteListing({ listingId: listing.id });
    if (result.error) return;
    onClose();
    showToast({ message: 'Listing deleted' });
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Delete this listing?"
      message={`“${listing.title}” and its photos will be gone for good. We'll cancel any upcoming visits and tell the visitors. Your chats stay.`}
      confirmLabel="Delete listing"
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <FailureBanner error={error} />
    </ConfirmationSheet>
  );
}
