import { createContext, useMemo, type ReactNode } from 'react';
import { joinPhrases } from '../../../i18n/format';
import type { Message } from '../../../model/message';
import { MINUTE_MS } from '../../../model/timer';
import { useRequiredContext } from '../../../store/context';
import { useCurrentTime } from '../../../store/useCurrentTime';
import { useChat } from '../chatContext';
import { describeSender, describeState } from './describeMessage';
import { useEditStatus } from './EditStatus';
import type { AccessibilityActionProps } from './useMessageCommands';

interface BubbleAccessibility {
  senderLabel: string;
  stateLabel: string;
  actionProps: AccessibilityActionProps;
}

interface BubbleAccessibilityProps extends AccessibilityActionProps {
  'aria-label': string;
}

const BubbleAccessibilityContext = createContext<BubbleAccessibility | null>(null);

/** A clock tick re-renders this component, and its consumers only if their label changes. */
export function BubbleAccessibilityProvider(props: {
  message: Message;
  actionProps: AccessibilityActionProps;
  children: ReactNode;
}): ReactNode {
  const { message, actionProps, children } = props;
  const { contactName } = useChat();
  // The time left rounds down, so its wording changes 1 ms after each whole minute.
  const now = useCurrentTime(MINUTE_MS, message.expiresAt + 1);
  const senderLabel = describeSender(message.direction, contactName);
  const stateLabel = describeState(message, useEditStatus(message), now);
  const value = useMemo(
    () => ({ senderLabel, stateLabel, actionProps }),
    [senderLabel, stateLabel, actionProps],
  );
  return <BubbleAccessibilityContext value={value}>{children}</BubbleAccessibilityContext>;
}

/**
 * The props of an element that represents its bubble to a screen reader: the message's actions, and
 * a label such as "Video, from Kite, 0:12, Unread, Disappears in 4 minutes".
 */
export function useBubbleAccessibility(
  title: string,
  ...details: (string | false | null | undefined)[]
): BubbleAccessibilityProps {
  const { senderLabel, stateLabel, actionProps } = useRequiredContext(
    BubbleAccessibilityContext,
    'BubbleAccessibilityContext',
  );
  return {
    'aria-label': joinPhrases([title, senderLabel, ...details, stateLabel]),
    ...actionProps,
  };
}
