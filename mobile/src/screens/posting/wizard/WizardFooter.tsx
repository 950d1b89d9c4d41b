import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { Button, FieldError } from '../../../components/ui';
import type { ListingSubmission } from '../../../hooks/listingSubmission';
import type { Wizard } from './useListingWizard';

export interface WizardFooterProps {
  wizard: Wizard;
  submission: ListingSubmission;
  submitLabel: string;
  isSubmitDisabled: boolean;
  /** Shown above the submit button, to say why it is disabled. */
  submitNotice: ReactNode;
}

export function WizardFooter({
  wizard,
  submission,
  submitLabel,
  isSubmitDisabled,
  submitNotice,
}: WizardFooterProps): ReactElement {
  const { isLastStep, hasStepError } = wizard;

  function submitForm(): void {
    Keyboard.dismiss();
    void wizard.submitForm(submission.submitListing);
  }

  return (
    <>
      {isLastStep && submitNotice}
      {isLastStep && !isSubmitDisabled && <FailureBanner error={submission.failure} />}
      {wizard.isStepRejected && <FieldError message="Check the fields marked above." />}
      <View className="flex-row gap-2">
        {wizard.stepIndex > 0 && (
          <Button
            label="Back"
            variant="secondary"
            isDisabled={submission.isPending}
            onPress={wizard.goToPreviousStep}
          />
        )}
        {isLastStep ? (
          <Button
            label={submitLabel}
            isBusy={submission.isPending}
            isDisabled={hasStepError || isSubmitDisabled}
            onPress={submitForm}
            className="flex-1"
          />
        ) : (
          <Button
            label="Next"
            isDisabled={hasStepError}
            onPress={wizard.goToNextStep}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
}
