import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { PickerFailure } from '../../hooks/photos';
import { FAILURE_MESSAGES } from '../../text/failureMessages';
import { Banner } from '../ui';

const MESSAGES: Record<PickerFailure, string> = {
  camera_denied: 'Camera access is off. You can still use your gallery.',
  gallery_denied: 'Photo access is off. You can still use the camera.',
  picker_failed: "We couldn't get that photo. Please try again.",
  import_failed: FAILURE_MESSAGES.photo_invalid,
};

const SETTINGS_ACTION = { label: 'Open Settings', onPress: () => Linking.openSettings() };

export function PickerFailureBanner({
  failure,
}: {
  failure: PickerFailure | null;
}): ReactElement | null {
  if (failure === null) return null;
  if (failure === 'camera_denied' || failure === 'gallery_denied')
    return (
      <Banner icon="lock-closed-outline" message={MESSAGES[failure]} action={SETTINGS_ACTION} />
    );
  return <Banner tone="danger" icon="alert-circle" message={MESSAGES[failure]} />;
}
