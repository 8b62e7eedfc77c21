import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { InlineMessage } from '../../../components/feedback/InlineMessage';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { formatDuration, formatMediaDuration } from '../../../i18n/formatTime';
import { useVoiceRecorderStore } from '../../../store/conversation/context';
import type { StopReason } from '../../../store/media/voiceRecorderStore';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { Waveform } from './Waveform';

const MAX_BAR_FONT_SCALE = 1.3;

function describeStopReason(reason: StopReason): string {
  return {
    limit: t`Voice messages end at 5 minutes. Send or discard it.`,
    interruption: t`Recording stopped. Send or discard it.`,
    sendFailure: t`Not sent yet. Your recording is still here.`,
  }[reason];
}

export function RecordingBar(props: { isHeld: boolean; onDiscard: () => void }): ReactNode {
  const { isHeld, onDiscard } = props;
  const styles = useStyles();
  const { phase, durationMs, levels } = useVoiceRecorderStore((state) => state);
  const isLive = phase === 'starting' || phase === 'recording';
  return (
    <View style={[StyleSheet.absoluteFill, styles.bar, isHeld && styles.heldBar]}>
      {!isHeld && (
        <IconButton
          icon={Trash}
          label={t`Discard recording`}
          color="textError"
          disabled={phase === 'sending'}
          onPress={onDiscard}
        />
      )}
      {isLive && <View accessible role="img" aria-label={t`Recording`} style={styles.indicator} />}
      <Text
        testID="recording-duration"
        role="timer"
        variant="mono"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {isLive ? formatDuration(durationMs) : formatMediaDuration(durationMs)}
      </Text>
      <View style={styles.waveform}>
        <Waveform levels={levels} fit={isLive ? 'latest' : 'all'} color="textAccent" />
      </View>
      {isHeld && (
        <View style={styles.hint}>
          <Icon icon={ChevronLeft} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t`Slide to cancel`}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Says why a recording stopped without being sent. */
export function RecordingStopMessage(): ReactNode {
  const styles = useStyles();
  const stopReason = useVoiceRecorderStore((state) => state.stopReason);
  if (stopReason === null) return null;
  return (
    <View style={styles.stopMessage}>
      <InlineMessage tone="hint" message={describeStopReason(stopReason)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: sizes.touchTarget + spacing.md,
    backgroundColor: colors.background,
  },
  heldBar: { paddingStart: spacing.sm },
  indicator: { width: 10, height: 10, backgroundColor: colors.textError },
  waveform: { flex: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', marginStart: spacing.sm },
  stopMessage: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
