import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo, Text, WelcomeIllustration } from '../../components/ui';

/** Takes the height that the form leaves. The skyline continues behind the form's rounded corners. */
export function WelcomeHero(): ReactElement {
  return (
    <View className="-mb-7 flex-1 justify-between gap-3 overflow-hidden">
      <View className="gap-6 px-6 pt-6">
        <View className="flex-row items-center gap-2.5">
          <Logo />
          <Text variant="title" color="on-gradient">
            Barsati
          </Text>
        </View>
        <Text variant="hero" color="on-gradient" maxFontSizeMultiplier={1.2}>
          {'Rooms, PGs\nand flatmates.\nNo brokers.'}
        </Text>
      </View>
      <WelcomeIllustration />
    </View>
  );
}
