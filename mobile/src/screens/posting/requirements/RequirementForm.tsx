import {
  createAllowedDateSchema,
  requirementInputSchema,
  type RequirementFormValues,
  type RequirementInput,
} from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { FailureBanner } from '../../../components/states/FailureBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Button, FieldError, Screen } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useSaveSuccess } from '../../../hooks/saveSuccess';
import { hasFailureReason, type QueryError } from '../../../text/failureMessages';
import { RequirementFields } from './RequirementFields';

interface RequirementFormProps {
  header: ReactNode;
  /** Read once. Its `moveInDate` stays valid after that date has passed. */
  defaultValues: RequirementFormValues;
  /** A draft's values, which replace `defaultValues` and count as unsaved changes. */
  restoredValues?: RequirementFormValues;
  submitLabel: string;
  /** The state of the mutation that `onSubmit` starts. */
  mutation: { isLoading: boolean; isSuccess: boolean; error?: QueryError };
  onSubmit: (requirement: RequirementInput) => unknown;
  /** Receives the unsaved values at each change, and null when there are none. */
  onDraftChange?: (values: RequirementFormValues | null) => void;
  onSaved: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function RequirementForm({
  header,
  defaultValues,
  restoredValues,
  submitLabel,
  mutation: { isLoading, isSuccess, error },
  onSubmit,
  onDraftChange,
  onSaved,
  children,
}: RequirementFormProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { control, handleSubmit, formState, getValues, setValue, subscribe } = useForm({
    resolver: zodResolver(
      requirementInputSchema.safeExtend({
        moveInDate: createAllowedDateSchema(defaultValues.moveInDate),
      }),
    ),
    mode: 'onTouched',
    defaultValues: restoredValues ?? defaultValues,
  });
  const hasChanges = (formState.isDirty || restoredValues !== undefined) && !isSuccess;
  const isRejected = formState.isSubmitted && Object.keys(formState.errors).length > 0;

  const reportDraft = useEffectEvent(() => onDraftChange?.(hasChanges ? getValues() : null));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => reportDraft() }),
    [subscribe],
  );
  useEffect(() => {
    reportDraft();
  }, [hasChanges]);

  // The date can have passed since it was stored. Only a touched field is validated again on change.
  const restoredDate = restoredValues?.moveInDate;
  useEffect(() => {
    if (restoredDate)
      setValue('moveInDate', restoredDate, { shouldTouch: true, shouldValidate: true });
  }, [restoredDate, setValue]);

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
      {isRejected && <FieldError message="Check the fields marked above." />}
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
      {children}
      <RequirementFields control={control} />
      <DiscardChangesSheet hasChanges={hasChanges} onDiscard={() => onDraftChange?.(null)} />
    </Screen>
  );
}
