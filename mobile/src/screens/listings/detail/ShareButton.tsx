import type { Listing } from '@barsati/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RentText } from '../../../components/listings/RentText';
import { FailureBanner } from '../../../components/states/FailureBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Button, IconButton, Sheet, Text } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../hooks/clock';
import { useIsOffline } from '../../../hooks/device';
import { useSharePhotoMutation, useShareTextMutation } from '../../../hooks/listingDetail';
import { describeLocation } from '../../../text/listingText';
import { buildShareMessage } from './detailText';

interface ShareOptionsProps {
  listing: Listing;
  onShared: () => void;
}

function ShareOptions({ listing, onShared }: ShareOptionsProps): ReactElement {
  const pageUrl = useServices().backend.getListingPageUrl(listing.id);
  const message = buildShareMessage(listing, pageUrl, useToday());
  const isOffline = useIsOffline();
  const [shareText, textRequest] = useShareTextMutation();
  const [sharePhoto, photoRequest] = useSharePhotoMutation();
  const [coverPhotoKey] = listing.photos;

  function handleResult({ error }: { error?: unknown }): void {
    if (error === undefined) onShared();
  }

  return (
    <>
      <View className="flex-row items-center gap-3 rounded-card bg-fill p-2">
        <StoredPhoto photoKey={coverPhotoKey} size="card" className="h-24 w-24 rounded-photo" />
        <View className="flex-1">
          <RentText listing={listing} variant="heading" />
          <Text variant="label" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {describeLocation(listing)}
          </Text>
        </View>
      </View>
      <OfflineBanner message="Connect to share the photo." />
      <FailureBanner error={textRequest.error ?? photoRequest.error} />
      <View className="gap-2">
        <Button
          label="Share details and link"
          icon="link-outline"
          isBusy={textRequest.isLoading}
          // The download would otherwise open a second system sheet over this one.
          isDisabled={photoRequest.isLoading}
          onPress={() => shareText(message).then(handleResult)}
        />
        {coverPhotoKey !== undefined && (
          <Button
            label="Share cover photo"
            icon="image-outline"
            variant="secondary"
            isBusy={photoRequest.isLoading}
            isDisabled={isOffline}
            onPress={() => sharePhoto(coverPhotoKey).then(handleResult)}
          />
        )}
      </View>
    </>
  );
}

export function ShareButton({ listing }: { listing: Listing }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={() => setIsOpen(true)} />
      <Sheet title="Share this place" isOpen={isOpen} onClose={closeSheet}>
        <ShareOptions listing={listing} onShared={closeSheet} />
      </Sheet>
    </>
  );
}
