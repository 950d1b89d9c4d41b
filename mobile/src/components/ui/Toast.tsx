import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import type { ToastOptions } from './toastContext';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  success: 'checkmark-circle',
  neutral: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps): ReactElement {
  useAnnouncement(message);
  const backgroundClass = tone === 'danger' ? 'bg-danger' : 'bg-foreground';

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      className={`min-h-13 flex-row items-center gap-2.5 rounded-button px-4 shadow-floating ${backgroundClass}`}
    >
      <Icon name={TONE_ICONS[tone]} color="background" />
      <Text role="alert" variant="label" color="background" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <PressableArea
          role="button"
          label={action.label}
          onPress={handleActionPress}
          className="max-w-[40%] items-end justify-center"
        >
          <Text variant="action" color="background" className="underline">
            {action.label}
          </Text>
        </PressableArea>
      )}
    </View>
  );
}
