import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui';

interface LocateButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function LocateButton(props: LocateButtonProps): ReactElement {
  return (
    <View className="mx-4 self-end rounded-full border border-border bg-surface shadow-floating">
      <Button
        label="Use my location"
        icon="locate-outline"
        variant="text"
        size="small"
        {...props}
      />
    </View>
  );
}
