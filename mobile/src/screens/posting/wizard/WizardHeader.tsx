import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '../../../components/ui';
import { WIZARD_STEPS } from '../../../store/slices/draft';

interface WizardHeaderProps {
  stepIndex: number;
  status: ReactNode;
}

export function WizardHeader({ stepIndex, status }: WizardHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-3 px-4 py-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        </View>
        <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.4}>
          Step {stepIndex + 1} of {WIZARD_STEPS.length}
        </Text>
        <View className="flex-1 items-end">{status}</View>
      </View>
      <View aria-hidden className="flex-row gap-1.5">
        {WIZARD_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-[5px] flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
