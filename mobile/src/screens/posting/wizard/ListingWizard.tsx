import type { Locality } from '@barsati/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, Text, useAndroidBackButton } from '../../../components/ui';
import type { PhotoPicker } from '../../../hooks/photos';
import { PinPicker } from './PinPicker';
import { BasicsStep } from './steps/BasicsStep';
import { LocationStep } from './steps/LocationStep';
import { PhotosStep } from './steps/PhotosStep';
import { TermsStep } from './steps/TermsStep';
import { USER_CHANGE } from './useListingWizard';
import { WizardFooter, type WizardFooterProps } from './WizardFooter';
import { WizardHeader } from './WizardHeader';
import { STEP_DEFINITIONS } from './wizardSteps';

interface ListingWizardProps extends WizardFooterProps {
  listingId: string;
  picker: PhotoPicker;
  headerStatus: ReactNode;
  /** Banners, shown under the step's title. */
  children?: ReactNode;
}

export function ListingWizard({
  listingId,
  picker,
  headerStatus,
  children,
  ...footerProps
}: ListingWizardProps): ReactElement {
  const { wizard, submission, isSubmitDisabled } = footerProps;
  const { form, step, stepIndex } = wizard;
  const [pinPickerStart, setPinPickerStart] = useState<Locality | null>(null);
  useAndroidBackButton(
    stepIndex > 0 && pinPickerStart === null && !submission.isPending,
    wizard.goToPreviousStep,
  );

  function confirmPin({ name, city, lat, lng }: Locality): void {
    form.setValue('lat', lat, USER_CHANGE);
    form.setValue('lng', lng, USER_CHANGE);
    form.setValue('city', city, USER_CHANGE);
    form.setValue('locality', name, USER_CHANGE);
    setPinPickerStart(null);
  }

  if (pinPickerStart !== null) {
    return (
      <PinPicker
        start={pinPickerStart}
        onConfirm={confirmPin}
        onCancel={() => setPinPickerStart(null)}
      />
    );
  }

  return (
    <Screen
      // Each step starts at the top, with the keyboard closed.
      key={step}
      background="surface"
      isScrollable
      header={<WizardHeader stepIndex={stepIndex} status={headerStatus} />}
      footer={
        <WizardFooter
          {...footerProps}
          isSubmitDisabled={isSubmitDisabled || picker.importingCount > 0}
        />
      }
      className="gap-3.5"
    >
      <View className="rounded-card bg-primary-soft p-4">
        <Text role="heading" variant="title">
          {STEP_DEFINITIONS[step].title}
        </Text>
        <Text color="muted">{STEP_DEFINITIONS[step].subtitle}</Text>
      </View>
      {children}
      <View pointerEvents={submission.isPending ? 'none' : 'auto'} className="gap-4">
        {step === 'basics' && <BasicsStep form={form} />}
        {step === 'location' && <LocationStep form={form} onOpenPinPicker={setPinPickerStart} />}
        {step === 'terms' && <TermsStep form={form} listingId={listingId} />}
        {step === 'photos' && <PhotosStep form={form} picker={picker} submission={submission} />}
      </View>
    </Screen>
  );
}
