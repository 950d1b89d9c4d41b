import { useState, type ReactElement } from 'react';

import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Banner } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useDraftActions, useInitialDraft } from '../../../hooks/draft';
import { useIsAtListingLimit, useListingSubmission } from '../../../hooks/listingSubmission';
import { usePushPermissionRequest } from '../../../hooks/push';
import type { ScreenProps } from '../../../navigation/routes';
import { FAILURE_MESSAGES } from '../../../text/failureMessages';
import { ResumedDraftBanner } from '../ResumedDraftBanner';
import { DraftSaveFailureBanner, DraftSaveLabel } from './DraftSaveStatus';
import { ListingWizard } from './ListingWizard';
import { useDraftAutosave } from './useDraftAutosave';
import { useListingPhotoPicker } from './useListingPhotoPicker';
import { useListingWizard } from './useListingWizard';
import { usePendingPublishNotice } from './usePendingPublishNotice';
import { useSubmissionSuccess } from './useSubmissionSuccess';

interface DraftWizardProps {
  onOpenMyListings: () => void;
  onDiscarded: () => void;
}

function DraftWizard({ onOpenMyListings, onDiscarded }: DraftWizardProps): ReactElement {
  const { initialDraft, isResumed } = useInitialDraft();
  const { listingId } = initialDraft;
  const wizard = useListingWizard(initialDraft);
  const picker = useListingPhotoPicker(listingId, wizard.form);
  const submission = useListingSubmission('publish', listingId);
  const isAtLimit = useIsAtListingLimit(listingId);
  const isOffline = useIsOffline();
  const requestPushPermission = usePushPermissionRequest();
  const { discardDraft } = useDraftActions();

  useDraftAutosave(listingId, wizard);
  usePendingPublishNotice(submission.isPending);
  useSubmissionSuccess(submission, 'Your listing is live', () => {
    onOpenMyListings();
    requestPushPermission();
  });

  function startOver(): void {
    discardDraft();
    onDiscarded();
  }

  const limitBanner = isAtLimit && (
    <Banner
      icon="information-circle-outline"
      message={FAILURE_MESSAGES.listing_limit_reached}
      action={{ label: 'My Listings', onPress: onOpenMyListings }}
    />
  );

  return (
    <>
      <ListingWizard
        listingId={listingId}
        picker={picker}
        wizard={wizard}
        submission={submission}
        headerStatus={<DraftSaveLabel />}
        submitLabel="Publish"
        isSubmitDisabled={isOffline || isAtLimit}
        submitNotice={limitBanner || <OfflineBanner message="Connect to publish your draft." />}
      >
        <DraftSaveFailureBanner />
        {!wizard.isLastStep && limitBanner}
        {isResumed && wizard.step === initialDraft.step && (
          <ResumedDraftBanner
            postType="listing"
            isPublishing={submission.isPending}
            onDiscard={startOver}
          />
        )}
      </ListingWizard>
      <DiscardChangesSheet
        hasChanges={picker.importingCount > 0}
        title="Leave without these photos?"
        confirmLabel="Leave"
        message="Some photos are still being added. The rest of your draft is saved."
      />
    </>
  );
}

export function PostListingScreen({ navigation }: ScreenProps<'PostListing'>): ReactElement {
  const [discardCount, setDiscardCount] = useState(0);
  return (
    <DraftWizard
      key={discardCount}
      onOpenMyListings={() => navigation.popTo('MyListings')}
      onDiscarded={() => setDiscardCount(discardCount + 1)}
    />
  );
}
