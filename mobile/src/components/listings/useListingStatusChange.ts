import { useSetListingStatusMutation } from '../../hooks/listings';
import { playLightHaptic } from '../../services/haptics';
import { getFailureMessage } from '../../text/failureMessages';
import { useToast } from '../ui';

interface ListingStatusChange {
  /** Reports the result in a toast, whose Undo also works after the caller unmounts. */
  changeStatus: (status: 'active' | 'filled') => Promise<void>;
  isChanging: boolean;
}

export function useListingStatusChange(listingId: string): ListingStatusChange {
  const showToast = useToast();
  const [setListingStatus, { isLoading }] = useSetListingStatusMutation();

  async function changeStatus(status: 'active' | 'filled'): Promise<void> {
    const { error } = await setListingStatus({ listingId, status });
    if (error) return showToast({ tone: 'danger', message: getFailureMessage(error) });

    playLightHaptic();
    if (status === 'active') return showToast({ message: 'Your listing is back in search' });
    showToast({
      message: 'Marked as filled. Your chats stay.',
      action: { label: 'Undo', onPress: () => changeStatus('active') },
    });
  }

  return { changeStatus, isChanging: isLoading };
}
