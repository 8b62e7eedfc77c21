import type { FlashListProps, FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, type RefObject } from 'react';
import { useRunAction } from '../../../components/useRunAction';
import { useConversationActions } from '../../../store/conversation/context';
import type { ListItem } from '../../../store/conversation/listItems';
import { getEndOffset } from './useAutoScroll';

/** A message that only passes by during a scroll is not read. */
const MIN_VIEW_TIME_MS = 300;

const VIEWABILITY_CONFIGS = [
  { minimumViewTime: MIN_VIEW_TIME_MS, itemVisiblePercentThreshold: 80 },
  // A message that is taller than the list never reaches the first threshold.
  { minimumViewTime: MIN_VIEW_TIME_MS, viewAreaCoveragePercentThreshold: 50 },
];

/** Marks the messages on screen as read while `isVisible`. Pass the result to the list. */
export function useReadTracking(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  isVisible: boolean,
): FlashListProps<ListItem>['viewabilityConfigCallbackPairs'] {
  const { markVisible } = useConversationActions();
  const runAction = useRunAction();

  const markItems = useCallback(
    (visibleItems: (ListItem | undefined)[]) => {
      if (!isVisible) return;
      const messages = visibleItems.flatMap((item) =>
        item?.type === 'message' ? [item.message] : [],
      );
      runAction(markVisible(messages), 'Couldn’t start the timers. Reopen this chat.');
    },
    [isVisible, markVisible, runAction],
  );

  // The list reports changes of index only, so it misses a new message at an index already reported.
  useEffect(() => {
    if (isVisible) listRef.current?.recomputeViewableItems();
  }, [listRef, items, isVisible]);

  // Content that fits causes no scroll event, so the list's viewability can use a stale offset.
  useEffect(() => {
    const timer = setTimeout(() => {
      const list = listRef.current;
      // The list throws if it is asked for its size before its first layout.
      if (list?.getLayout(0) && getEndOffset(list) <= 0) markItems(items);
    }, MIN_VIEW_TIME_MS);
    return () => clearTimeout(timer);
  }, [listRef, items, markItems]);

  return useMemo(
    () =>
      VIEWABILITY_CONFIGS.map((viewabilityConfig) => ({
        viewabilityConfig,
        onViewableItemsChanged: (info: { viewableItems: ViewToken<ListItem | undefined>[] }) =>
          markItems(info.viewableItems.map(({ item }) => item)),
      })),
    [markItems],
  );
}
