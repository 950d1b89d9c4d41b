import type { Locality } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LocalitySheet } from '../../components/search/LocalitySheet';
import { Icon, IconButton, PressableArea, TabHeader, Text } from '../../components/ui';
import { useSearchActions } from '../../hooks/searchCriteria';

export function FlatmatesHeader({ center }: { center: Locality }): ReactElement {
  const navigation = useNavigation();
  const { setCenter } = useSearchActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TabHeader
        title="Flatmates"
        right={
          <IconButton
            icon="add"
            label="Post a requirement"
            onPress={() => navigation.navigate('PostRequirement')}
          />
        }
      />
      <PressableArea
        role="button"
        label="Search by locality"
        aria-valuetext={center.name}
        onPress={() => setIsSheetOpen(true)}
        className="-mt-6 ml-4 mr-16 flex-row items-center gap-1"
      >
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {center.name === center.city ? 'People looking in ' : 'People looking near '}
          <Text variant="captionStrong" color="primary">
            {center.name}
          </Text>
        </Text>
        <Icon name="chevron-down" color="primary" size={14} />
      </PressableArea>
      <LocalitySheet
        isOpen={isSheetOpen}
        cityName={center.city}
        onSelect={setCenter}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
