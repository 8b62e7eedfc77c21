import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useMessageListApi, useMessageListStore } from '../../../store/conversation/context';
import {
  findMessageIndex,
  findRunStart,
  type ListItem,
} from '../../../store/conversation/listItems';

const END_THRESHOLD = 24;

export type List = FlashListRef<ListItem>;

export function getEndOffset(list: List): number {
  return Math.max(0, list.getChildContainerDimensions().height - list.getWindowSize().height);
}

/**
 * Applies scroll requests, and keeps a list that is at its end there. Pass the result to the list.
 * No scroll is animated: an animation would overrun the list's correction for an expired row.
 */
export function useScrollPosition(
  listRef: RefObject<List | null>,
  items: ListItem[],
): Partial<FlashListProps<ListItem>> {
  const store = useMessageListApi();
  const request = useMessageListStore((state) => state.scrollRequest);
  const requestedIndex = findMessageIndex(items, request.messageId);
  const [initialIndex] = useState(requestedIndex < 0 ? items.length - 1 : requestedIndex);
  const isLoadedRef = useRef(false);
  const isDraggingRef = useRef(false);
  const pendingRequestCountRef = useRef(0);
  const scrollRef = useRef({ offset: 0, contentHeight: 0 });

  function updatePosition(list: List, offset: number): boolean {
    const { newerCursor, setPosition } = store.getState();
    const isAtEnd = newerCursor === null && offset >= getEndOffset(list) - END_THRESHOLD;
    setPosition(isAtEnd ? 'end' : 'beforeEnd');
    return isAtEnd;
  }

  async function scrollToRow(index: number): Promise<void> {
    const list = listRef.current;
    if (!list || !isLoadedRef.current) return;
    const offset = Math.min(list.getLayout(index)?.y ?? Infinity, getEndOffset(list));
    scrollRef.current.offset = offset;
    if (updatePosition(list, offset)) return list.scrollToOffset({ offset, animated: false });
    pendingRequestCountRef.current += 1;
    // The list holds its first visible row in position, and rounding must not make that the row above.
    await list.scrollToIndex({ index, viewOffset: 1, animated: false });
    pendingRequestCountRef.current -= 1;
  }

  /** Scrolls to the end, but not past the first row of the trailing unread run. */
  function scrollToEndIfPinned(): void {
    const list = listRef.current;
    const { offset } = scrollRef.current;
    const isMoving = isDraggingRef.current || pendingRequestCountRef.current > 0;
    if (!list || !isLoadedRef.current || isMoving) return;
    // Expiry can shrink the content until it fits, which causes no scroll event.
    if (store.getState().position !== 'end' && !updatePosition(list, 0)) return;

    const runOffset = list.getLayout(findRunStart(items))?.y ?? Infinity;
    const target = Math.min(runOffset >= offset - 1 ? runOffset : Infinity, getEndOffset(list));
    updatePosition(list, target);
    list.scrollToOffset({ offset: target, animated: false });
  }

  const applyRequest = useEffectEvent(() => void scrollToRow(requestedIndex));
  useEffect(() => applyRequest(), [request]);

  return {
    initialScrollIndex: initialIndex,
    onLoad() {
      isLoadedRef.current = true;
      void scrollToRow(requestedIndex);
    },
    onScroll({ nativeEvent: { contentOffset, contentSize } }) {
      const previous = scrollRef.current;
      scrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
      // Removed rows lower the offset too, but by no more than the content shrinks.
      const shrinkage = Math.max(0, previous.contentHeight - contentSize.height);
      const isScrollingUp = contentOffset.y < previous.offset - shrinkage;
      const list = isLoadedRef.current && listRef.current;
      if (list && (isScrollingUp || store.getState().position === 'beforeEnd')) {
        updatePosition(list, contentOffset.y);
      }
    },
    onScrollBeginDrag: () => (isDraggingRef.current = true),
    onScrollEndDrag: () => (isDraggingRef.current = false),
    onCommitLayoutEffect: scrollToEndIfPinned,
    onContentSizeChange: scrollToEndIfPinned,
  };
}
