import { t } from '@lingui/core/macro';
import { useEffect, type RefObject } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { listUncoveredItems } from '../../../model/album';
import type { Message } from '../../../model/message';
import { isReadWhenVisible } from '../../../model/reading';
import { useConversationActions, useRevealStore } from '../../../store/conversation/context';
import type { ListItem } from '../../../store/conversation/listItems';
import { getEndOffset, type List } from './useScrollPosition';

/** A message is read if it is on screen at two checks in a row. */
const CHECK_INTERVAL_MS = 300;

function listShownMessages(item: ListItem): Message[] {
  if (item.type !== 'message') return [];
  return item.album ? listUncoveredItems(item.album) : [item.message];
}

/** The messages that are mostly on screen, or that fill half of it. */
function listVisibleMessages(list: List, items: ListItem[]): Message[] {
  const { height } = list.getWindowSize();
  const top = Math.min(list.getAbsoluteLastScrollOffset(), getEndOffset(list));
  return items.flatMap((item, index) => {
    const row = list.getLayout(index);
    if (!row) return [];
    const visibleHeight = Math.min(row.y + row.height, top + height) - Math.max(row.y, top);
    return visibleHeight >= Math.min(0.8 * row.height, height / 2) ? listShownMessages(item) : [];
  });
}

/** Marks messages with a fixed timer as read once they stay on screen. That deletes nothing. */
export function useReadTracking(listRef: RefObject<List | null>, items: ListItem[]): void {
  const { markVisible } = useConversationActions();
  const isChatVisible = useRevealStore((state) => state.isChatVisible);
  const runAction = useRunAction();

  useEffect(() => {
    const hasUnread = items.flatMap(listShownMessages).some(isReadWhenVisible);
    if (!isChatVisible || !hasUnread) return;
    let previousMessages: Message[] = [];
    const timer = setInterval(() => {
      const list = listRef.current;
      // The list throws if it is asked for its size before its first layout.
      const visibleMessages = list?.getLayout(0) ? listVisibleMessages(list, items) : [];
      const stableMessages = visibleMessages.filter((message) =>
        previousMessages.includes(message),
      );
      previousMessages = visibleMessages;
      runAction(markVisible(stableMessages), t`Couldn’t mark these messages as read.`);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listRef, items, isChatVisible, markVisible, runAction]);
}
