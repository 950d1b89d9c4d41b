import { visitFormSchema } from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Button, DateField, TimeField } from '../../../components/ui';
import { useToday } from '../../../hooks/clock';
import { useIsOffline } from '../../../hooks/device';
import { useFieldProps } from '../../../hooks/forms';
import type { Thread } from '../../../hooks/thread';
import { useVisitProposer } from '../../../hooks/visits';

interface VisitFormProps {
  thread: Thread;
  submitLabel: string;
  onProposed: () => void;
}

export function VisitForm({ thread, submitLabel, onProposed }: VisitFormProps): ReactElement {
  const today = useToday();
  const isOffline = useIsOffline();
  const { proposeVisit, isProposing, error } = useVisitProposer(thread, onProposed);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(visitFormSchema),
    defaultValues: { date: '', time: '' },
  });
  const dateField = useFieldProps(control, 'date');
  const timeField = useFieldProps(control, 'time');

  return (
    <>
      <DateField label="Date" placeholder="Pick a date" minimumDate={today} {...dateField} />
      <TimeField
        label="Time"
        placeholder="Pick a time"
        hint="Once it's confirmed, you both get a reminder."
        {...timeField}
      />
      <OfflineBanner message="Connect to plan a visit." />
      <FailureBanner error={error} />
      <Button
        label={submitLabel}
        isBusy={isProposing}
        isDisabled={isOffline}
        onPress={handleSubmit(({ startsAt }) => proposeVisit(startsAt))}
      />
    </>
  );
}
