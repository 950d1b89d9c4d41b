import { useEffect, useEffectEvent } from 'react';

import { useToast } from '../../../components/ui';
import type { ListingSubmission } from '../../../hooks/listingSubmission';
import { playLightHaptic } from '../../../services/haptics';

/** Confirms a successful submission with a haptic and `message`, and then calls `onSuccess`. */
export function useSubmissionSuccess(
  { isSuccess }: ListingSubmission,
  message: string,
  onSuccess: () => void,
): void {
  const showToast = useToast();
  const handleSuccess = useEffectEvent(() => {
    playLightHaptic();
    showToast({ message });
    onSuccess();
  });

  useEffect(() => {
    if (isSuccess) handleSuccess();
  }, [isSuccess]);
}
