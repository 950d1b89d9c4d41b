import type { Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { Button, ConfirmationSheet, IconButton, MenuRow, Sheet } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useHasDraft, useListingDuplication } from '../../../hooks/draft';
import { DeleteListingSheet } from './DeleteListingSheet';

/** Duplicate and Delete. A hidden listing can only be deleted. */
export function ListingMenu({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasDraft = useHasDraft();
  const { duplicateListing, isDuplicating, error } = useListingDuplication();
  const [openSheet, setOpenSheet] = useState<'menu' | 'replace_draft' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function openDuplicate(): Promise<void> {
    if (!(await duplicateListing(listing))) return;
    closeSheet();
    navigation.navigate('PostListing');
  }

  return (
    <>
      {listing.status === 'hidden' ? (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="secondary"
          size="small"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('delete')}
          className="grow"
        />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label={`More actions for ${listing.title}`}
          shape="square"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <Sheet isOpen={openSheet === 'menu'} title="More actions" onClose={closeSheet}>
        <View className="gap-1">
          <MenuRow
            icon="copy-outline"
            label="Duplicate"
            description={isDuplicating ? 'Making a copy…' : 'Post another room at this address'}
            hasChevron={false}
            isDisabled={isDuplicating}
            onPress={hasDraft ? () => setOpenSheet('replace_draft') : openDuplicate}
          />
          <MenuRow
            icon="trash-outline"
            label="Delete"
            description="Remove it and its photos"
            tone="danger"
            hasChevron={false}
            onPress={() => setOpenSheet('delete')}
          />
        </View>
        <FailureBanner error={error} />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'replace_draft'}
        title="Replace your draft?"
        message="You have an unfinished listing. Its details and photos will be lost."
        confirmLabel="Replace draft"
        cancelLabel="Keep draft"
        isBusy={isDuplicating}
        onConfirm={openDuplicate}
        onClose={closeSheet}
      >
        <FailureBanner error={error} />
      </ConfirmationSheet>
      <DeleteListingSheet listing={listing} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
