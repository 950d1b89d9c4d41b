import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconButton, IconTile, Text } from '../../../components/ui';
import { useSetListingSaved } from '../../../hooks/savedListings';

export function UnavailableListingCard({ listingId }: { listingId: string }): ReactElement {
  const setListingSaved = useSetListingSaved();
  return (
    <Card className="mb-3 flex-row items-center gap-3">
      <IconTile icon="eye-off-outline" tone="neutral" />
      <View className="flex-1">
        <Text variant="label">No longer available</Text>
        <Text variant="caption" color="muted">
          This listing was taken down.
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label="Remove unavailable listing"
        variant="plain"
        onPress={() => setListingSaved({ listingId, isSaved: false })}
        className="-mr-2"
      />
    </Card>
  );
}
