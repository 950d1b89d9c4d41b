import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Button, Card, IconTile, Text } from '../../components/ui';
import { usePushPermission, useRequestPushPermissionMutation } from '../../hooks/push';

/** Renders nothing while the system allows notifications. */
export function PushPermissionCard(): ReactElement | null {
  const permission = usePushPermission();
  const [requestPermission, { isLoading }] = useRequestPushPermissionMutation();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Card className="gap-4">
      <View accessible className="flex-row gap-3">
        <IconTile icon="notifications-off-outline" tone="warning" />
        <View className="flex-1">
          <Text variant="label">Notifications are off</Text>
          <Text variant="caption" color="muted">
            {isDenied
              ? "Allow them for Barsati in your phone's settings, or nothing below will reach you."
              : 'Good places go fast. Turn them on to hear as soon as someone writes.'}
          </Text>
        </View>
      </View>
      {isDenied ? (
        <Button label="Open phone settings" onPress={() => Linking.openSettings()} />
      ) : (
        <Button
          label="Turn on notifications"
          isBusy={isLoading}
          onPress={() => requestPermission()}
        />
      )}
    </Card>
  );
}
