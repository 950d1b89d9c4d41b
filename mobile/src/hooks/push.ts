import { useCallback } from 'react';

import type { PushPermission } from '../services/push/pushService';
import { useGetPushPermissionQuery } from '../store/endpoints/push';
import { pushPromptRequested } from '../store/sagas/push';
import { selectIsForeground } from '../store/slices/device';
import { useAppDispatch, useAppSelector } from './store';

export { useRequestPushPermissionMutation } from '../store/endpoints/push';

/**
 * Returns a function to call after the user's first message, post or saved search. Its identity is
 * stable, and it shows the system prompt at most once on a phone.
 */
export function usePushPermissionRequest(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(pushPromptRequested());
  }, [dispatch]);
}

/** Read again on each return to the foreground, since the system settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const isForeground = useAppSelector(selectIsForeground);
  return useGetPushPermissionQuery(undefined, {
    skip: !isForeground,
    refetchOnMountOrArgChange: true,
  }).data;
}
