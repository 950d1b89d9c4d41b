import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';

export function ResumedDraftBanner({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="neutral"
        icon="document-text-outline"
        message="Continuing your draft"
        action={{ label: 'Start over', onPress: () => setIsConfirming(true) }}
      />
      <DiscardDraftSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onDiscard}
      />
    </>
  );
}
