import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Screen, ScreenHeader, Text } from '../../components/ui';
import { InfoCard } from './InfoCard';
import { PRIVACY_SECTIONS } from './privacyText';
import { SupportRow } from './SupportRow';

/** Also opens before sign-in, so it reads nothing from the session. */
export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" />} isScrollable className="gap-3">
      <View className="gap-1 px-1 pb-1">
        <Text role="heading" variant="title">
          Your data, in plain words
        </Text>
        <Text color="muted">
          Barsati has no ads and no trackers. It collects only what the app needs to work.
        </Text>
      </View>
      {PRIVACY_SECTIONS.map((section) => (
        <InfoCard key={section.title} {...section} />
      ))}
      <Card padding="rows">
        <SupportRow subject="My data" />
      </Card>
      <Text variant="caption" color="muted" className="py-2 text-center">
        Town data: GeoNames, CC BY 4.0
      </Text>
    </Screen>
  );
}
