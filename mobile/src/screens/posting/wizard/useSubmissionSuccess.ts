import { useToast } from '../../../components/ui';
import type { ListingSubmission } from '../../../hooks/listingSubmission';
import { useSaveSuccess } from '../../../hooks/saveSuccess';

/** Confirms a successful submission with a haptic and `message`, and then calls `onSuccess`. */
export function useSubmissionSuccess(
  { isSuccess }: ListingSubmission,
  message: string,
  onSuccess: () => void,
): void {
  const showToast = useToast();
  useSaveSuccess(isSuccess, () => {
    showToast({ message });
    onSuccess();
  });
}
