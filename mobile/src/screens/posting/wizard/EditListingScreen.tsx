import { toDraftValues, type Listing, type ListingLocation } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { HiddenPostNotice } from '../../../components/safety/HiddenPostNotice';
import { LoadingState } from '../../../components/states/LoadingState';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Button, EmptyState, Screen, ScreenHeader, Skeleton, Text } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useGetEditableListingQuery, useListingSubmission } from '../../../hooks/listingSubmission';
import type { ScreenProps } from '../../../navigation/routes';
import { FAILURE_MESSAGES } from '../../../text/failureMessages';
import { ListingWizard } from './ListingWizard';
import { useListingPhotoPicker } from './useListingPhotoPicker';
import { useListingWizard } from './useListingWizard';
import { useSubmissionSuccess } from './useSubmissionSuccess';

interface EditWizardProps {
  listing: Listing;
  location: ListingLocation | null;
}

function EditWizard({ listing, location }: EditWizardProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const wizard = useListingWizard({
    values: toDraftValues(listing, location),
    step: 'basics',
    storedDate: listing.availableFrom,
  });
  const picker = useListingPhotoPicker(listing.id, wizard.form);
  const submission = useListingSubmission('update', listing.id);
  const hasChanges = wizard.form.formState.isDirty || picker.importingCount > 0;

  useSubmissionSuccess(submission, 'Changes saved', () => navigation.goBack());
  // Discarding the changes also cancels a save that is still uploading photos.
  useEffect(() => submission.clearSubmission, [submission.clearSubmission]);

  return (
    <>
      <ListingWizard
        listingId={listing.id}
        picker={picker}
        wizard={wizard}
        submission={submission}
        headerStatus={
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4} className="text-right">
            Edit Listing
          </Text>
        }
        submitLabel="Save changes"
        isSubmitDisabled={isOffline}
        submitNotice={<OfflineBanner message="Connect to save your changes." />}
      />
      <DiscardChangesSheet hasChanges={hasChanges && !submission.isSuccess} />
    </>
  );
}

export function EditListingScreen({ navigation, route }: ScreenProps<'EditListing'>): ReactElement {
  const query = useGetEditableListingQuery(route.params.listingId);
  const { data } = query;
  if (data && data.listing.status !== 'hidden') return <EditWizard {...data} />;

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title="Edit Listing" backVariant="close" />}
      isScrollable
    >
      {data === undefined && (
        <LoadingState query={query}>
          <Skeleton className="h-20 rounded-card" />
          <Skeleton className="h-[68px] rounded-photo" />
          <Skeleton className="h-[68px] rounded-photo" />
          <Skeleton className="h-[68px] rounded-photo" />

          <Skeleton className="h-10 w-2/3 rounded-full" />
        </LoadingState>
      )}
      {data === null && (
        <EmptyState illustration="posts" title={FAILURE_MESSAGES.post_not_found}>
          <Button label="My Listings" onPress={() => navigation.popTo('MyListings')} />
        </EmptyState>
      )}
      {data && <HiddenPostNotice reason={data.listing.hiddenReason} />}
    </Screen>
  );
}
