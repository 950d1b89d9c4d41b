import { MAX_ACTIVE_REQUIREMENTS, type RequirementFormValues } from '@barsati/domain';
import { useState, type ReactElement } from 'react';

import { LoadingState } from '../../../components/states/LoadingState';
import { Button, EmptyState, Screen, ScreenHeader, useToast } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/device';
import { usePushPermissionRequest } from '../../../hooks/push';
import { useHasRequirementDraft, useRequirementDraft } from '../../../hooks/requirementDraft';
import {
  useActiveRequirementCount,
  useGetOwnRequirementsQuery,
  useMatchViewer,
  usePublishRequirementMutation,
} from '../../../hooks/requirements';
import { useCurrentSearch } from '../../../hooks/searchCriteria';
import type { ScreenProps } from '../../../navigation/routes';
import { FAILURE_MESSAGES } from '../../../text/failureMessages';
import { ResumedDraftBanner } from '../ResumedDraftBanner';
import { RequirementForm } from './RequirementForm';
import { RequirementFormSkeleton } from './RequirementFormSkeleton';

/** The profile's tags and budget, and the searched locality unless it is a whole city. */
function usePrefilledValues(): RequirementFormValues {
  const { tags, budget } = useMatchViewer();
  const { center } = useCurrentSearch();
  // After "Use my location", `center` is the user's grid point under the nearest locality's name.
  const nearestLocality = useServices().geocoder.findNearestLocality(center);
  const { name, city, lat, lng } = nearestLocality?.name === center.name ? nearestLocality : center;
  return {
    localities: name === city ? [] : [{ name, lat, lng }],
    budgetMin: budget?.min ?? '',
    budgetMax: budget?.max ?? '',
    moveInDate: '',
    propertyType: null,
    occupancy: null,
    lifestyleTags: tags,
    note: '',
  };
}

interface DraftFormProps {
  header: ReactElement;
  onPublished: () => void;
  onDiscarded: () => void;
}

function DraftForm({ header, onPublished, onDiscarded }: DraftFormProps): ReactElement {
  const defaultValues = usePrefilledValues();
  const [publishRequirement, mutation] = usePublishRequirementMutation();
  const { requirementId, restoredValues, setDraftValues } = useRequirementDraft();
  // A draft that was restored while own requirements could not load can already be on the server.
  const isRetry = restoredValues !== undefined || mutation.isError;

  function startOver(): void {
    setDraftValues(null);
    onDiscarded();
  }

  return (
    <RequirementForm
      header={header}
      defaultValues={defaultValues}
      restoredValues={restoredValues}
      submitLabel="Publish"
      mutation={mutation}
      onSubmit={(requirement) => publishRequirement({ requirementId, requirement, isRetry })}
      onDraftChange={setDraftValues}
      onSaved={onPublished}
    >
      {restoredValues && (
        <ResumedDraftBanner
          postType="requirement"
          isPublishing={mutation.isLoading}
          onDiscard={startOver}
        />
      )}
    </RequirementForm>
  );
}

export function PostRequirementScreen({
  navigation,
}: ScreenProps<'PostRequirement'>): ReactElement {
  const showToast = useToast();
  const requestPushPermission = usePushPermissionRequest();
  const isOffline = useIsOffline();
  const ownRequirementsQuery = useGetOwnRequirementsQuery();
  const activeCount = useActiveRequirementCount();
  const hasDraft = useHasRequirementDraft();
  const [discardCount, setDiscardCount] = useState(0);

  // A draft also waits for own requirements, which remove it if it is already published.
  // The server enforces the limit too, so a count that cannot load does not withhold the form.
  const canOpenForm =
    activeCount === undefined
      ? isOffline || ownRequirementsQuery.isError
      : hasDraft || activeCount < MAX_ACTIVE_REQUIREMENTS;
  // Once open, the form stays open, so that a later change of `activeCount` discards no input.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (canOpenForm && !isFormOpen) setIsFormOpen(true);

  const openMyRequirements = (): void => navigation.popTo('MyRequirements');

  function handlePublished(): void {
    showToast({ message: 'Your requirement is live' });
    openMyRequirements();
    requestPushPermission();
  }

  function handleDiscarded(): void {
    setDiscardCount(discardCount + 1);
    // With no draft, the limit applies again.
    setIsFormOpen(false);
  }

  const header = <ScreenHeader title="Post Requirement" />;
  if (isFormOpen) {
    return (
      <DraftForm
        key={discardCount}
        header={header}
        onPublished={handlePublished}
        onDiscarded={handleDiscarded}
      />
    );
  }
  return (
    <Screen background="surface" header={header} isScrollable>
      {activeCount === undefined ? (
        <LoadingState query={ownRequirementsQuery}>
          <RequirementFormSkeleton />
        </LoadingState>
      ) : (
        <EmptyState
          illustration="posts"
          title="You've reached the limit"
          message={FAILURE_MESSAGES.requirement_limit_reached}
        >
          <Button label="My Requirements" onPress={openMyRequirements} />
        </EmptyState>
      )}
    </Screen>
  );
}
