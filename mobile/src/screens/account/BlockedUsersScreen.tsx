import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { EmptyState, Screen, ScreenHeader, Text, useListPadding } from '../../components/ui';
import { useBlockChangeToast, useBlockedUserIds, useSetBlockMutation } from '../../hooks/blocks';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersScreen(): ReactElement {
  const listPadding = useListPadding();
  const blockedUserIds = useBlockedUserIds();
  const showChangeToast = useBlockChangeToast();
  const [setBlock, { error }] = useSetBlockMutation();

  async function unblockUser(userId: string, name: string): Promise<void> {
    const change = { userId, isBlocked: false };
    const result = await setBlock(change);
    if (!result.error) showChangeToast(change, name);
  }

  const listHeader = (
    <View className="gap-3 pb-3 pt-1">
      <OfflineBanner message="Connect to unblock someone." />
      <FailureBanner error={error} />
      {blockedUserIds.length > 0 && (
        <Text variant="caption" color="muted" className="px-1">
          {"You and these people can't message each other or find each other's posts."}
        </Text>
      )}
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Blocked users" />}>
      <FlashList
        data={blockedUserIds}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => <BlockedUserRow userId={item} onUnblock={unblockUser} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            illustration="safety"
            title="You haven't blocked anyone"
            message="If someone bothers you, block them from their profile or from your chat with them."
          />
        }
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}
