import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '../components/ui';
import { useDeleteAccountMutation } from '../store/endpoints/accountDeletion';
import type { RootState } from '../store/rootReducer';
import { selectUserId, signOutRequested } from '../store/slices/session';
import type { QueryError } from '../text/failureMessages';

interface AccountDeletion {
  deleteAccount: () => void;
  isDeleting: boolean;
  error: QueryError | undefined;
}

/**
 * The reply or the profile listener, whichever is first, ends the session and so clears the phone.
 * The listener also covers a lost reply.
 */
export function useAccountDeletion(): AccountDeletion {
  const store = useStore<RootState>();
  const showToast = useToast();
  const [sendDeletion, { isLoading, isSuccess, error }] = useDeleteAccountMutation();
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (isSuccess) store.dispatch(signOutRequested());
  }, [store, isSuccess]);

  // The end of the session unmounts the screen and aborts the mutation, usually before the reply.
  useEffect(() => {
    if (!wasRequested) return;
    return () => {
      if (selectUserId(store.getState()) === null) showToast({ message: 'Account deleted' });
    };
  }, [store, showToast, wasRequested]);

  return {
    deleteAccount() {
      setWasRequested(true);
      void sendDeletion({});
    },
    isDeleting: isLoading || isSuccess,
    error,
  };
}
