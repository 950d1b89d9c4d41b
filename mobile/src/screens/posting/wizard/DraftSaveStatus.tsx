import type { ReactElement } from 'react';

import { Banner, Text } from '../../../components/ui';
import { useDraftActions, useDraftSaveStatus } from '../../../hooks/draft';

const STATUS_LABELS = { saving: 'Saving…', saved: 'Draft saved', failed: 'Not saved' };

export function DraftSaveLabel(): ReactElement | null {
  const status = useDraftSaveStatus();
  if (status === null) return null;
  return (
    <Text
      variant="caption"
      color={status === 'failed' ? 'danger' : 'muted'}
      maxFontSizeMultiplier={1.4}
      className="text-right"
    >
      {STATUS_LABELS[status]}
    </Text>
  );
}

export function DraftSaveFailureBanner(): ReactElement | null {
  const status = useDraftSaveStatus();
  const { retrySave } = useDraftActions();
  if (status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message="We couldn't save your draft. Your phone may be out of space."
      action={{ label: 'Try again', onPress: retrySave }}
    />
  );
}
