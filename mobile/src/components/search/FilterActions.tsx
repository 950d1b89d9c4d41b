import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui';

interface FilterActionsProps {
  onReset: () => void;
  onApply: () => void;
}

export function FilterActions({ onReset, onApply }: FilterActionsProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button label="Reset" variant="secondary" onPress={onReset} />
      <Button label="Apply" className="flex-1" onPress={onApply} />
    </View>
  );
}
