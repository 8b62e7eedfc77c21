import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isReadWhenVisible } from '../../../model/message';
import type { ListItem } from '../../../store/conversation/listItems';

const END_THRESHOLD = 64;
/** A scroll offset is rounded to whole pixels, and a row's offset is not. */
const ROUNDING_TOLERANCE = 1;

/**
 * `following` scrolls to new rows, but never past an unread message; `jumping` goes to the end
 * regardless; `detached` leaves the position to the user.
 */
type ScrollMode = 'following' | 'jumping' | 'detached';

type List = FlashListRef<ListItem>;

interface AutoScrollOptions {
  items: ListItem[];
  hasNewer: boolean;
  initialIndex: number | undefined;
}

interface AutoScroll {
  isDetached: boolean;
  scrollToEnd: () => void;
  listProps: Partial<FlashListProps<ListItem>>;
}

/** Zero or negative if the content fits the window. */
export function getEndOffset(list: List): number {
  return list.getChildContainerDimensions().height - list.getWindowSize().height;
}

/** The top of the first unread message at or below `minOffset`, or Infinity if there is none. */
function findUnreadOffset(list: List, items: ListItem[], minOffset: number): number {
  for (const [index, item] of items.entries()) {
    if (item.type !== 'message' || !isReadWhenVisible(item.message)) continue;
    const offset = list.getLayout(index)?.y;
    if (offset !== undefined && offset >= minOffset - ROUNDING_TOLERANCE) return offset;
  }
  return Infinity;
}

/** FlashList's own automatic scrolling would skip to the end of a backlog of unread messages. */
export function useAutoScroll(
  listRef: RefObject<List | null>,
  { items, hasNewer, initialIndex }: AutoScrollOptions,
): AutoScroll {
  const isAnimated = !useReducedMotion();
  const [isDetached, setIsDetached] = useState(false);
  const modeRef = useRef<ScrollMode | null>(null);
  const isDraggingRef = useRef(false);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });

  function setMode(mode: ScrollMode): void {
    modeRef.current = mode;
    setIsDetached(mode === 'detached');
  }

  function handleLoad(): void {
    const list = listRef.current;
    if (!list) return;
    const offset = initialIndex === undefined ? Infinity : (list.getLayout(initialIndex)?.y ?? 0);
    setMode(offset < getEndOffset(list) ? 'detached' : 'following');
    followContent(false);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const previous = lastScrollRef.current;
    lastScrollRef.current = { offset, contentHeight };
    if (modeRef.current === null) return;

    const distanceToEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Removed rows lower the offset too, but by no more than the content shrinks.
    const isScrollingUp =
      offset - previous.offset < Math.min(0, contentHeight - previous.contentHeight);
    if (distanceToEnd <= END_THRESHOLD && !hasNewer) setMode('following');
    else if (isScrollingUp) setMode('detached');
  }

  function followContent(animated: boolean): void {
    const list = listRef.current;
    const mode = modeRef.current;
    if (!list || mode === null || hasNewer || isDraggingRef.current) return;
    if (mode === 'detached') {
      // Expiry can shrink the content until it fits, which causes no scroll event.
      if (getEndOffset(list) <= lastScrollRef.current.offset) setMode('following');
      return;
    }
    const unreadOffset = findUnreadOffset(list, items, lastScrollRef.current.offset);
    if (mode === 'jumping' || unreadOffset === Infinity) {
      list.scrollToEnd({ animated });
      return;
    }
    // scrollToEnd runs in a later task, by which time more of a backlog may have been added.
    const endOffset = Math.max(0, getEndOffset(list));
    if (unreadOffset < endOffset) setMode('detached');
    list.scrollToOffset({ offset: Math.min(unreadOffset, endOffset), animated });
  }

  // The list measures itself one row short while it drops a row, which can clamp the offset.
  const removedCount = items.filter((item) => 'isRemoved' in item && item.isRemoved).length;
  const restorePosition = useEffectEvent(() => followContent(false));
  useEffect(() => restorePosition(), [removedCount]);

  function scrollToEnd(): void {
    if (modeRef.current === 'detached') setMode('jumping');
    followContent(false);
  }

  return {
    isDetached,
    scrollToEnd,
    listProps: {
      onLoad: handleLoad,
      onScroll: handleScroll,
      onScrollBeginDrag: () => (isDraggingRef.current = true),
      onScrollEndDrag: () => (isDraggingRef.current = false),
      onLayout: () => followContent(false),
      onContentSizeChange: () => followContent(isAnimated),
    },
  };
}
