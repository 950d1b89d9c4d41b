import {
  getCalendarDate,
  LISTING_EXPIRY_AGE_MS,
  needsConfirmation,
  type Listing,
} from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '../../hooks/clock';
import { useIsOffline } from '../../hooks/device';
import { useConfirmListingMutation } from '../../hooks/listings';
import { useOwnProfile } from '../../hooks/session';
import { playLightHaptic } from '../../services/haptics';
import { getFailureMessage } from '../../text/failureMessages';
import { formatShortDate } from '../../text/formats';
import { Button, Icon, Text, useToast } from '../ui';
import { useListingStatusChange } from './useListingStatusChange';

/** Renders nothing unless `listing` is the user's own and is due for confirmation. */
export function AvailabilityPrompt({ listing }: { listing: Listing }): ReactElement | null {
  const userId = useOwnProfile().id;
  const currentTime = useCurrentTime();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [confirmListing, { isLoading: isConfirming }] = useConfirmListingMutation();
  const { changeStatus, isChanging } = useListingStatusChange(listing.id);
  if (listing.ownerId !== userId || !needsConfirmation(listing, currentTime)) return null;

  async function confirmAvailability(): Promise<void> {
    const { error } = await confirmListing({ listingId: listing.id });
    if (error) return showToast({ tone: 'danger', message: getFailureMessage(error) });
    playLightHaptic();
    showToast({ message: 'Thanks. Your listing stays in search.' });
  }

  const expiryDate = formatShortDate(getCalendarDate(listing.confirmedAt + LISTING_EXPIRY_AGE_MS));
  return (
    <View className="gap-1 rounded-photo bg-warning-soft p-3.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="time-outline" color="warning" size={18} />
        <Text role="heading" variant="label" color="warning" className="flex-1">
          Still available?
        </Text>
      </View>
      <Text variant="caption" color="warning">
        “{listing.title}” leaves search on {expiryDate.replace(' ', '\u00A0')} unless you confirm
        it.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          label="Yes"
          accessibilityLabel="Yes, still available"
          size="small"
          isBusy={isConfirming}
          isDisabled={isOffline || isChanging}
          onPress={confirmAvailability}
          className="grow"
        />
        <Button
          label="No, it's filled"
          variant="text"
          size="small"
          isBusy={isChanging}
          isDisabled={isOffline || isConfirming}
          onPress={() => changeStatus('filled')}
        />
      </View>
    </View>
  );
}
