import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useMessageListStore } from '../../../store/conversation/context';
import { createListItems, type ListItem } from '../../../store/conversation/listItems';
import { spacing } from '../../../theme';
import { MessageRow } from '../bubble/MessageRow';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { JumpToLatestButton } from './JumpToLatestButton';
import { ListCell } from './ListCell';
import { DateLabel, EncryptionLabel, NoticeLabel, UnreadDivider } from './ListLabels';
import { RemovableRow } from './RemovableRow';
import { useAutoScroll } from './useAutoScroll';
import { useReadTracking } from './useReadTracking';

const ANCHOR_AT_BOTTOM = { startRenderingFromBottom: true };

export interface MessageListHandle {
  jumpToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  unreadCount: number;
  isCovered: boolean;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  switch (item.type) {
    case 'encryptionLabel':
      return <EncryptionLabel />;
    case 'dateLabel':
      return <DateLabel dayStart={item.dayStart} />;
    case 'unreadDivider':
      return <UnreadDivider />;
    case 'notice':
      return (
        <RemovableRow isRemoved={item.isRemoved}>
          <NoticeLabel notice={item.notice} />
        </RemovableRow>
      );
    case 'message':
      return (
        <RemovableRow isRemoved={item.isRemoved}>
          <MessageRow message={item.message} />
        </RemovableRow>
      );
  }
}

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string =>
  item.type === 'message' ? item.message.kind : item.type;

export function MessageList({ ref, unreadCount, isCovered }: MessageListProps): ReactNode {
  const source = useMessageListStore(
    useShallow(({ messages, firstUnreadId, removedIds, olderCursor }) => ({
      messages,
      firstUnreadId,
      removedIds,
      hasOlder: olderCursor !== null,
    })),
  );
  const hasNewer = useMessageListStore((state) => state.newerCursor !== null);
  const loadOlderPage = useMessageListStore((state) => state.loadOlderPage);
  const loadNewerPage = useMessageListStore((state) => state.loadNewerPage);
  const loadLatestPage = useMessageListStore((state) => state.loadLatestPage);

  const items = useMemo(() => createListItems(source), [source]);
  const [initialIndex] = useState(() => {
    const dividerIndex = items.findIndex((item) => item.type === 'unreadDivider');
    if (dividerIndex >= 0) return dividerIndex;
    // A lone message may be the start of a backlog. Without an index, the list would keep
    // scrolling to its last row for 100 ms while the rest arrives.
    return source.messages.length === 1 ? 0 : undefined;
  });

  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isVisible = useIsScreenVisible() && !isCovered;
  const viewabilityPairs = useReadTracking(listRef, items, isVisible);
  const autoScroll = useAutoScroll(listRef, { items, hasNewer, initialIndex });

  const jumpToLatest = (): void => (hasNewer ? void loadLatestPage() : autoScroll.scrollToEnd());
  useImperativeHandle(ref, () => ({ jumpToLatest }));

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={ANCHOR_AT_BOTTOM}
        viewabilityConfigCallbackPairs={viewabilityPairs}
        onStartReached={() => void loadOlderPage()}
        onStartReachedThreshold={1}
        onEndReached={() => void loadNewerPage()}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        tabIndex={0}
        {...autoScroll.listProps}
      />
      {(autoScroll.isDetached || hasNewer) && (
        <JumpToLatestButton unreadCount={unreadCount} onPress={jumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, paddingBottom: spacing.xs } });
