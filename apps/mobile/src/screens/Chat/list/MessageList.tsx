import { t } from '@lingui/core/macro';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useMessageListStore } from '../../../store/conversation/context';
import { createListItems, type ListItem } from '../../../store/conversation/listItems';
import { MessageRow } from '../bubble/MessageRow';
import { getUnreadLabel } from '../messageLabels';
import { JumpToLatestButton } from './JumpToLatestButton';
import { ListCell } from './ListCell';
import { DividerLabel, EncryptionLabel, NoticeLabel, TimeLabel } from './ListLabels';
import { RemovableRow } from './RemovableRow';
import { useReadTracking } from './useReadTracking';
import { useScrollPosition, type List } from './useScrollPosition';

const ANCHOR_AT_BOTTOM = { startRenderingFromBottom: true };

function renderItem({ item, index, extraData: unreadCount }: ListRenderItemInfo<ListItem>) {
  switch (item.type) {
    case 'encryptionLabel':
      return <EncryptionLabel />;
    case 'timeLabel':
      return <TimeLabel time={item.time} hasDay={item.hasDay} />;
    case 'notice':
      return (
        <RemovableRow index={index} isRemoved={item.isRemoved}>
          <NoticeLabel notice={item.notice} count={item.count} />
        </RemovableRow>
      );
    case 'message':
      return (
        <RemovableRow index={index} isRemoved={item.isRemoved}>
          {item.divider === 'new' && <DividerLabel text={t`New messages`} />}
          {item.divider === 'unread' && unreadCount > 0 && (
            <DividerLabel text={getUnreadLabel(unreadCount)} />
          )}
          <MessageRow message={item.message} album={item.album} isRunEnd={item.isRunEnd} />
        </RemovableRow>
      );
  }
}

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string =>
  item.type === 'message' ? (item.album ? 'album' : item.message.kind) : item.type;

export function MessageList({ unreadCount }: { unreadCount: number }): ReactNode {
  const source = useMessageListStore(
    useShallow(({ messages, firstUnreadId, removedIds, olderCursor }) => ({
      messages,
      firstUnreadId,
      removedIds,
      hasOlder: olderCursor !== null,
    })),
  );
  const loadOlderPage = useMessageListStore((state) => state.loadOlderPage);
  const loadNewerPage = useMessageListStore((state) => state.loadNewerPage);

  const items = useMemo(() => createListItems(source), [source]);
  const listRef = useRef<List>(null);
  const scrollProps = useScrollPosition(listRef, items);
  useReadTracking(listRef, items);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        extraData={unreadCount}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={ANCHOR_AT_BOTTOM}
        onStartReached={() => void loadOlderPage()}
        onStartReachedThreshold={1}
        onEndReached={() => void loadNewerPage()}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        tabIndex={0}
        {...scrollProps}
      />
      <JumpToLatestButton />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
