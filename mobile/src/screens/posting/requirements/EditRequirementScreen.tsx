import { requirementInputSchema } from '@barsati/domain';
import type { ReactElement } from 'react';

import { LoadingState } from '../../../components/states/LoadingState';
import { Button, EmptyState, Screen, ScreenHeader, useToast } from '../../../components/ui';
import {
  useGetEditableRequirementQuery,
  useUpdateRequirementMutation,
} from '../../../hooks/requirements';
import type { ScreenProps } from '../../../navigation/routes';
import { RequirementForm } from './RequirementForm';
import { RequirementFormSkeleton } from './RequirementFormSkeleton';

export function EditRequirementScreen({
  navigation,
  route,
}: ScreenProps<'EditRequirement'>): ReactElement {
  const { requirementId } = route.params;
  const showToast = useToast();
  const query = useGetEditableRequirementQuery(requirementId);
  const [updateRequirement, mutation] = useUpdateRequirementMutation();

  function handleSaved(): void {
    showToast({ message: 'Requirement saved' });
    navigation.goBack();
  }

  const header = <ScreenHeader title="Edit Requirement" />;
  if (query.data) {
    return (
      <RequirementForm
        header={header}
        defaultValues={requirementInputSchema.parse(query.data)}
        submitLabel="Save"
        mutation={mutation}
        onSubmit={(requirement) => updateRequirement({ requirementId, requirement })}
        onSaved={handleSaved}
      />
    );
  }
  return (
    <Screen background="surface" header={header} isScrollable>
      {query.data === undefined ? (
        <LoadingState query={query}>
          <RequirementFormSkeleton />
        </LoadingState>
      ) : (
        <EmptyState illustration="posts" title="This post is no longer available">
          <Button label="My Requirements" onPress={() => navigation.popTo('MyRequirements')} />
        </EmptyState>
      )}
    </Screen>
  );
}
