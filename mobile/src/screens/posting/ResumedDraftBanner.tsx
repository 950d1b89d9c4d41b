import type { PostType } from '@barsati/domain';
import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';

interface ResumedDraftBannerProps {
  postType: PostType;
  /** Hides Start over, because a discard cannot stop a publish. */
  isPublishing: boolean;
  onDiscard: () => void;
}

export function ResumedDraftBanner({
  postType,
  isPublishing,
  onDiscard,
}: ResumedDraftBannerProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const startOverAction = { label: 'Start over', onPress: (): void => setIsConfirming(true) };
  return (
    <>
      <Banner
        tone="neutral"
        icon="document-text-outline"
        message="Continuing your draft"
        action={isPublishing ? undefined : startOverAction}
      />
      <DiscardDraftSheet
        postType={postType}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onDiscard}
      />
    </>
  );
}
