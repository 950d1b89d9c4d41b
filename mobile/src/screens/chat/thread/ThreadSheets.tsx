import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BlockSheet } from '../../../components/safety/BlockSheet';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { MenuRow, Sheet } from '../../../components/ui';
import type { Recipient } from '../../../hooks/threadSubject';
import type { Thread } from '../../../hooks/thread';
import { AddressSheet } from './AddressSheet';

export type ThreadSheetName = 'menu' | 'visit' | 'address' | 'block' | 'report';

interface ThreadSheetsProps {
  thread: Thread;
  recipient: Recipient;
  openSheetName: ThreadSheetName | null;
  onChangeSheet: (sheetName: ThreadSheetName | null) => void;
  onSend: (body: string) => void;
}

/** The thread's menu, and the sheets that its rows open. */
export function ThreadSheets({
  thread,
  recipient,
  openSheetName,
  onChangeSheet,
  onSend,
}: ThreadSheetsProps): ReactElement {
  const navigation = useNavigation();
  const { conversation, post } = thread;
  const { userId, displayName = 'This user' } = recipient;
  const isOwnListing = post.postType === 'listing' && !thread.isInitiator;
  const canSendAddress =
    isOwnListing && recipient.isReachable && conversation?.post.status !== 'removed';

  function getSheetProps(sheetName: ThreadSheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openSheetName === sheetName, onClose: () => onChangeSheet(null) };
  }

  function openProfile(): void {
    onChangeSheet(null);
    navigation.navigate('PublicProfile', { userId });
  }

  return (
    <>
      <Sheet {...getSheetProps('menu')} title={displayName}>
        <View>
          {!recipient.isDeleted && (
            <MenuRow icon="person-outline" label="View profile" onPress={openProfile} />
          )}
          {canSendAddress && (
            <MenuRow
              icon="location-outline"
              label="Send the address"
              onPress={() => onChangeSheet('address')}
            />
          )}
          {!recipient.isDeleted && (
            <MenuRow
              icon="hand-left-outline"
              label={recipient.isBlocked ? 'Unblock' : 'Block'}
              tone="danger"
              onPress={() => onChangeSheet('block')}
            />
          )}
          <MenuRow
            icon="flag-outline"
            label="Report"
            tone="danger"
            onPress={() => onChangeSheet('report')}
          />
        </View>
      </Sheet>
      <AddressSheet
        {...getSheetProps('address')}
        listingId={post.postId}
        recipientName={displayName}
        onSend={onSend}
      />
      <BlockSheet {...getSheetProps('block')} userId={userId} />
      <ReportSheet
        {...getSheetProps('report')}
        target={{ targetType: 'user', targetId: userId }}
        conversationId={conversation?.id}
      />
    </>
  );
}
