import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_MARK_SIZE, StatusMark } from '../../../components/graphics/StatusMark';
import { Text } from '../../../components/text/Text';
import type { Message } from '../../../model/message';
import { PALETTES, spacing, ThemeProvider } from '../../../theme';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { Countdown, getNotStartedLabel, isCountdownRunning } from './Countdown';
import { EDIT_PREFIXES, useEditStatus } from './EditStatus';
import type { MessageAccessibilityProps } from './useMessageCommands';

const RING_SIZE = 12;
const GAP = spacing.xs;
const INSET = 10;
const WIDEST_TIME_LEFT = '00m';

/** `inline` shares the text's last line, `below` has its own, and `overlay` lies on a picture. */
type FooterPlacement = 'inline' | 'below' | 'overlay' | 'besideEmoji';

interface BubbleFooterProps {
  message: Message;
  placement: FooterPlacement;
  accessibilityProps: MessageAccessibilityProps;
}

/** The countdown and, for an outgoing message, the status. */
export function BubbleFooter(props: BubbleFooterProps): ReactNode {
  const { message, placement, accessibilityProps } = props;
  const editStatus = useEditStatus(message);
  const { direction } = message;
  // The message's own status would suggest that the peer has the new text.
  const status = editStatus === 'pending' ? 'pending' : message.status;
  const isOverlay = placement === 'overlay';
  const color = isOverlay ? 'textPrimary' : BUBBLE_COLORS[direction].secondary;
  const footer = (
    <View accessible style={[styles.footer, styles[placement]]} {...accessibilityProps}>
      <Countdown
        message={message}
        variant="footnote"
        color={color}
        ringColor={color}
        ringSize={RING_SIZE}
        prefix={EDIT_PREFIXES[editStatus]}
      />
      {direction === 'out' && status !== 'failed' && <StatusMark status={status} color={color} />}
    </View>
  );
  return isOverlay ? <ThemeProvider name="dark">{footer}</ThemeProvider> : footer;
}

/**
 * Ends a text with a blank as wide as its `inline` footer. The text engine then wraps the blank
 * when the last line is full, in the same layout pass, and a tick of the countdown moves nothing.
 */
export function FooterSpacer({ message }: { message: Message }): ReactNode {
  const prefix = EDIT_PREFIXES[useEditStatus(message)];
  const isRunning = isCountdownRunning(message);
  const ringWidth = isRunning ? RING_SIZE + GAP : 0;
  const statusWidth = message.direction === 'out' ? STATUS_MARK_SIZE + GAP : 0;
  return (
    <View aria-hidden style={[styles.spacer, { paddingRight: ringWidth + statusWidth }]}>
      <Text variant="footnote">
        {prefix}
        {isRunning ? WIDEST_TIME_LEFT : getNotStartedLabel(message)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP },
  inline: { position: 'absolute', right: INSET, bottom: spacing.sm },
  below: { paddingLeft: BUBBLE_PADDING, paddingRight: INSET, paddingTop: 4, paddingBottom: 8 },
  overlay: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    backgroundColor: PALETTES.dark.background,
    pointerEvents: 'none',
  },
  besideEmoji: { marginLeft: 'auto', paddingBottom: 6 },
  spacer: { opacity: 0, paddingLeft: spacing.sm, pointerEvents: 'none' },
});
