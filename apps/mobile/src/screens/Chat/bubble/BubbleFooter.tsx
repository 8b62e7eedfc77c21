import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_MARK_SIZE, StatusMark } from '../../../components/graphics/StatusMark';
import { Text } from '../../../components/text/Text';
import { getLocale } from '../../../i18n/locale';
import type { Message } from '../../../model/message';
import { PALETTES, selectScript, spacing, ThemeProvider } from '../../../theme';
import { getNumberSeparator } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { Countdown, getNotStartedLabel, isCountdownRunning } from './Countdown';
import { getEditLabel, getShownStatus, useEditStatus, type EditStatus } from './EditStatus';

const RING_SIZE = 12;
const GAP = spacing.xs;
const INSET = 10;

/** `inline` shares the text's last line, `below` has its own, and `overlay` covers an image. */
type FooterPlacement = 'inline' | 'below' | 'overlay' | 'besideEmoji';

interface BubbleFooterProps {
  message: Message;
  placement: FooterPlacement;
}

function getEditPrefix(editStatus: EditStatus): string {
  const label = getEditLabel(editStatus);
  return label === null ? '' : label + getNumberSeparator();
}

function getWidestTimeLeft(): string {
  return t({ message: '00m', comment: 'Invisible. Two digits and the widest short unit of time' });
}

/** The countdown and, for an outgoing message, the status. The bubble's label states both. */
export function BubbleFooter({ message, placement }: BubbleFooterProps): ReactNode {
  const editStatus = useEditStatus(message);
  const { direction } = message;
  const status = getShownStatus(message, editStatus);
  const isOverlay = placement === 'overlay';
  const color = isOverlay ? 'textPrimary' : BUBBLE_COLORS[direction].secondary;
  const footer = (
    <View aria-hidden style={[styles.footer, styles[placement]]}>
      <Countdown
        message={message}
        variant="footnote"
        color={color}
        ringColor={color}
        ringSize={RING_SIZE}
        prefix={getEditPrefix(editStatus)}
      />
      {direction === 'out' && status !== 'failed' && <StatusMark status={status} color={color} />}
    </View>
  );
  return isOverlay ? <ThemeProvider name="dark">{footer}</ThemeProvider> : footer;
}

/**
 * Ends a text with an invisible spacer as wide as its `inline` footer. The text engine then wraps it
 * when the last line is full, in the same layout pass, and a tick of the countdown moves nothing.
 */
export function FooterSpacer({ message }: { message: Message }): ReactNode {
  const prefix = getEditPrefix(useEditStatus(message));
  const isRunning = isCountdownRunning(message);
  const label = prefix + (isRunning ? getWidestTimeLeft() : getNotStartedLabel(message));
  const ringWidth = isRunning ? RING_SIZE + GAP : 0;
  const statusWidth = message.direction === 'out' ? STATUS_MARK_SIZE + GAP : 0;
  return (
    <View aria-hidden style={[styles.spacer, { paddingEnd: ringWidth + statusWidth }]}>
      {/* The footer's script, instead of the one inherited from the message's text. */}
      <Text variant="footnote" script={selectScript(getLocale().language, label)}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP },
  // With both insets, a long label wraps as its spacer does.
  inline: {
    position: 'absolute',
    start: BUBBLE_PADDING,
    end: INSET,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
  below: { paddingStart: BUBBLE_PADDING, paddingEnd: INSET, paddingTop: 4, paddingBottom: 8 },
  overlay: {
    position: 'absolute',
    end: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    backgroundColor: PALETTES.dark.background,
    pointerEvents: 'none',
  },
  besideEmoji: { marginStart: 'auto', paddingBottom: 6 },
  spacer: { opacity: 0, paddingStart: spacing.sm, pointerEvents: 'none' },
});
