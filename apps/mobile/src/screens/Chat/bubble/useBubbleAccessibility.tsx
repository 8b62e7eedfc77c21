import { createContext, useMemo, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { useAccessibilityFocus } from '../../../components/accessibility/useAccessibilityFocus';
import { joinPhrases } from '../../../i18n/format';
import type { Message } from '../../../model/message';
import { MINUTE_MS } from '../../../model/timer';
import { useRequiredContext } from '../../../store/context';
import { useMessageListStore } from '../../../store/conversation/context';
import { useCurrentTime } from '../../../store/useCurrentTime';
import { durationsMs } from '../../../theme';
import { useChat } from '../chatContext';
import { describeSender, describeState } from './describeMessage';
import { useEditStatus } from './EditStatus';
import type { AccessibilityActionProps } from './useMessageCommands';

interface BubbleAccessibility {
  senderLabel: string;
  stateLabel: string;
  actionProps: AccessibilityActionProps;
  focusRef: Ref<View>;
}

interface BubbleAccessibilityProps extends AccessibilityActionProps {
  'aria-label': string;
  ref: Ref<View>;
}

const BubbleAccessibilityContext = createContext<BubbleAccessibility | null>(null);

/** A clock tick re-renders this component, and its consumers only if their label changes. */
export function BubbleAccessibilityProvider(props: {
  message: Message;
  rowMessages: readonly Message[];
  actionProps: AccessibilityActionProps;
  children: ReactNode;
}): ReactNode {
  const { message, rowMessages, actionProps, children } = props;
  const { contactName } = useChat();
  // The time left rounds down, so its wording changes 1 ms after each whole minute.
  const now = useCurrentTime(MINUTE_MS, message.expiresAt + 1);
  const senderLabel = describeSender(message.direction, contactName);
  const stateLabel = describeState(message, useEditStatus(message), now);
  const isFocusRequested = useMessageListStore(({ focusRequestId }) =>
    rowMessages.some(({ id }) => id === focusRequestId),
  );
  // VoiceOver skips a transparent view, and revealed text fades in.
  const focusRef = useAccessibilityFocus(isFocusRequested, durationsMs.fade);
  const value = useMemo(
    () => ({ senderLabel, stateLabel, actionProps, focusRef }),
    [senderLabel, stateLabel, actionProps, focusRef],
  );
  return <BubbleAccessibilityContext value={value}>{children}</BubbleAccessibilityContext>;
}

/**
 * The props of an element that represents its bubble to a screen reader: the message's actions, and
 * a label such as "Video, from Kite, 0:12, Unread, Disappears in 4 minutes". Of several such
 * elements in one bubble, the last receives a requested focus.
 */
export function useBubbleAccessibility(
  title: string,
  ...details: (string | false | null | undefined)[]
): BubbleAccessibilityProps {
  const { senderLabel, stateLabel, actionProps, focusRef } = useRequiredContext(
    BubbleAccessibilityContext,
    'BubbleAccessibilityContext',
  );
  return {
    'aria-label': joinPhrases([title, senderLabel, ...details, stateLabel]),
    ref: focusRef,
    ...actionProps,
  };
}
