import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { Banner, ConfirmationSheet, IconTile, Skeleton, Text } from '../../../components/ui';
import { useGetListingLocationQuery } from '../../../hooks/listings';

interface AddressSheetProps {
  isOpen: boolean;
  onClose: () => void;
  listingId: string;
  recipientName: string;
  onSend: (body: string) => void;
}

/** Shows the owner the private address and its recipient before sending it as a message. */
export function AddressSheet({
  isOpen,
  onClose,
  listingId,
  recipientName,
  onSend,
}: AddressSheetProps): ReactElement {
  const { data, error, isFetching, refetch } = useGetListingLocationQuery(
    isOpen ? listingId : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  // Until a request succeeds, `data` is the previous result, which can predate an edit.
  const location = isFetching || error ? undefined : data;
  const address = location?.address ?? '';

  function sendAddress(): void {
    onSend(`The address is: ${address}`);
    onClose();
  }

  function renderAddress(): ReactElement {
    if (address !== '') {
      return (
        <View className="flex-row items-center gap-3 rounded-photo bg-background p-3">
          <IconTile icon="location-outline" />
          <Text variant="label" className="flex-1">
            {address}
          </Text>
        </View>
      );
    }
    if (error)
      return <FailureBanner error={error} action={{ label: 'Try again', onPress: refetch }} />;
    if (location === undefined) return <Skeleton className="h-16 rounded-photo" />;
    return (
      <Banner icon="location-outline" message="This listing has no address. Edit it to add one." />
    );
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Send the address?"
      message={`${recipientName} will get the exact address, which your listing doesn't show. You can't take it back.`}
      confirmLabel="Send address"
      confirmVariant="primary"
      isConfirmDisabled={address === ''}
      onConfirm={sendAddress}
      onClose={onClose}
    >
      {renderAddress()}
    </ConfirmationSheet>
  );
}
