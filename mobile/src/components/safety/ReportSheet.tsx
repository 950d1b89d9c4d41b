import {
  MAX_NOTE_LENGTH,
  REPORT_REASONS,
  REPORTED_MESSAGE_COUNT,
  reportFormSchema,
  type Report,
  type ReportTarget,
} from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOffline } from '../../hooks/device';
import { useFieldProps } from '../../hooks/forms';
import { useCreateReportMutation } from '../../hooks/reports';
import { playLightHaptic } from '../../services/haptics';
import { buildOptions } from '../../text/labels';
import { REPORT_REASON_LABELS } from '../../text/reportText';
import { FailureBanner } from '../states/FailureBanner';
import { OfflineBanner } from '../states/OfflineBanner';
import { Banner, Button, FormTextField, Sheet, SingleChoiceChips, Text, useToast } from '../ui';

const REASON_OPTIONS = buildOptions(REPORT_REASONS, REPORT_REASON_LABELS);

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  target: ReportTarget;
  /** Includes the latest messages of this conversation in the report. */
  conversationId?: string;
}

/** Closing the sheet keeps what was entered until the report is sent. */
export function ReportSheet({
  isOpen,
  onClose,
  target,
  conversationId,
}: ReportSheetProps): ReactElement {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [createReport, { isLoading, error, reset: resetRequest }] = useCreateReportMutation();
  const {
    control,
    handleSubmit,
    reset: resetForm,
  } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const reasonField = useFieldProps(control, 'reason');

  async function sendReport(values: Pick<Report, 'reason' | 'note'>): Promise<void> {
    const result = await createReport({ ...target, ...values, conversationId });
    if (result.error) return;
    playLightHaptic();
    onClose();
    resetForm();
    showToast({ message: 'Report sent. Thank you.' });
  }

  function handleClose(): void {
    if (error !== undefined) resetRequest();
    onClose();
  }

  const footer = (
    <>
      <OfflineBanner message="Connect to send your report." />
      {!isOffline && <FailureBanner error={error} />}
      <Button
        label="Send report"
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={`Report this ${target.targetType}`}
      footer={footer}
      onClose={handleClose}
    >
      <Text color="muted">A moderator will review it. We never tell anyone who reported them.</Text>
      {conversationId !== undefined && (
        <Banner
          tone="primary"
          icon="chatbubbles-outline"
          message={`The last ${REPORTED_MESSAGE_COUNT} messages of this chat are included.`}
        />
      )}
      <SingleChoiceChips label="What's wrong?" options={REASON_OPTIONS} {...reasonField} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Tell us what happened"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
