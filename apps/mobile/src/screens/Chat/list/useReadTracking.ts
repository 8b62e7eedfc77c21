import type { FlashListProps, FlashListRef, ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, type RefObject } from 'react';
import { useRunAction } from '../../../components/useRunAction';
import { useConversationActions } from '../../../store/conversation/context';
import type { ListItem } from '../../../store/conversation/listItems';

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

  // The list reports changes of index only, so it misses a new message at an index already reported.
  useEffect(() => {
    if (isVisible) listRef.current?.recomputeViewableItems();
  }, [listRef, items, isVisible]);

  return useMemo(() => {
    function onViewableItemsChanged(info: { viewableItems: ViewToken<ListItem | undefined>[] }) {
      if (!isVisible) return;
      const messages = info.viewableItems.flatMap(({ item }) =>
        item?.type === 'message' ? [item.message] : [],
      );
      runAction(markVisible(messages), 'Couldn’t start the timers. Reopen this chat.');
    }
    return VIEWABILITY_CONFIGS.map((viewabilityConfig) => ({
      viewabilityConfig,
      onViewableItemsChanged,
    }));
  }, [isVisible, markVisible, runAction]);
}
