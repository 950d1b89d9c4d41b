import {
  createAllowedDateSchema,
  requirementInputSchema,
  type RequirementFormValues,
  type RequirementInput,
} from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { FailureBanner } from '../../../components/states/FailureBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Button, Screen } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useSaveSuccess } from '../../../hooks/saveSuccess';
import { hasFailureReason, type QueryError } from '../../../text/failureMessages';
import { RequirementFields } from './RequirementFields';

interface RequirementFormProps {
  header: ReactNode;
  /** Read once. Its `moveInDate` stays valid after that date has passed. */
  defaultValues: RequirementFormValues;
  submitLabel: string;
  /** The state of the mutation that `onSubmit` starts. */
  mutation: { isLoading: boolean; isSuccess: boolean; error?: QueryError };
  onSubmit: (requirement: RequirementInput) => unknown;
  onSaved: () => void;
}

export function RequirementForm({
  header,
  defaultValues,
  submitLabel,
  mutation: { isLoading, isSuccess, error },
  onSubmit,
  onSaved,
}: RequirementFormProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      requirementInputSchema.safeExtend({
        moveInDate: createAllowedDateSchema(defaultValues.moveInDate),
      }),
    ),
    mode: 'onTouched',
    defaultValues,
  });

  useSaveSuccess(isSuccess, onSaved);

  /** An invalid text input takes the focus. These two fields cannot, and are near the top. */
  function scrollToError({ localities, moveInDate }: FieldErrors<RequirementFormValues>): void {
    if (localities ?? moveInDate) scrollRef.current?.scrollTo({ y: 0 });
  }

  const manageAction = {
    label: 'Manage',
    onPress: (): void => navigation.navigate('MyRequirements'),
  };
  const footer = (
    <>
      <OfflineBanner message={`Connect to ${submitLabel.toLowerCase()} your requirement.`} />
      {!isOffline && (
        <FailureBanner
          error={error}
          action={hasFailureReason(error, 'requirement_limit_reached') ? manageAction : undefined}
        />
      )}
      <Button
        label={submitLabel}
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={() => handleSubmit(onSubmit, scrollToError)()}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      isScrollable
      className="gap-5"
    >
      <RequirementFields control={control} />
      <DiscardChangesSheet hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
