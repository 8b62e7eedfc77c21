import { t } from '@lingui/core/macro';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Spinner } from '../../../components/feedback/Spinner';
import { Icon } from '../../../components/graphics/Icon';
import { DirectionView } from '../../../components/layout/DirectionView';
import { Text } from '../../../components/text/Text';
import { formatNumber } from '../../../i18n/format';
import { formatDuration, formatMediaDuration } from '../../../i18n/formatTime';
import type { Media } from '../../../model/media';
import type { Message } from '../../../model/message';
import { useVoicePlayerStore, useVoiceRecorderStore } from '../../../store/conversation/context';
import { getStartPositionMs } from '../../../store/media/voicePlayerStore';
import { sizes, spacing, useTheme } from '../../../theme';
import { BUBBLE_COLORS, BUBBLE_PADDING } from '../bubble/bubbleColors';
import { useBubbleAccessibility } from '../bubble/useBubbleAccessibility';
import { useReportFailure } from '../useReportFailure';
import { Scrubber } from './Scrubber';
import { Waveform } from './Waveform';

export function VoicePlayer({ message, media }: { message: Message; media: Media }): ReactNode {
  const { colors } = useTheme();
  const reportFailure = useReportFailure();
  const { phase, positionMs, rate } = useVoicePlayerStore(
    useShallow((state) =>
      state.messageId === message.id
        ? { phase: state.phase, positionMs: state.positionMs, rate: state.rate }
        : { phase: 'idle', positionMs: getStartPositionMs(state, message), rate: 1 },
    ),
  );
  const play = useVoicePlayerStore((state) => state.play);
  const seek = useVoicePlayerStore((state) => state.seek);
  const pause = useVoicePlayerStore((state) => state.pause);
  const selectNextRate = useVoicePlayerStore((state) => state.selectNextRate);
  const isRecording = useVoiceRecorderStore((state) => state.phase === 'recording');

  const { accent, secondary } = BUBBLE_COLORS[message.direction];
  const durationMs = media.durationMs ?? 0;
  const isPlaying = phase === 'playing';
  const speed = `${formatNumber(rate)}×`;
  const isLoaded = isPlaying || phase === 'paused';
  const accessibilityProps = useBubbleAccessibility(
    isPlaying ? t`Pause voice message` : t`Play voice message`,
    formatMediaDuration(durationMs),
  );

  return (
    <DirectionView direction="ltr" style={styles.player}>
      <Pressable
        role="button"
        disabled={isRecording || phase === 'loading'}
        style={({ pressed }) => [styles.button, (pressed || isRecording) && styles.dimmed]}
        onPress={() => void (isPlaying ? pause() : play(message.id)).catch(reportFailure)}
        {...accessibilityProps}
      >
        {phase === 'loading' ? (
          <Spinner color={accent} />
        ) : (
          <Icon icon={isPlaying ? Pause : Play} color={accent} />
        )}
      </Pressable>
      <Scrubber
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={(targetMs) => void seek(message.id, targetMs).catch(reportFailure)}
        renderTrack={(fraction) => (
          <Waveform
            levels={media.waveform ?? []}
            fit="all"
            playedFraction={fraction}
            color={accent}
          />
        )}
      />
      <Text
        variant="monoSmall"
        color={secondary}
        maxFontSizeMultiplier={1.3}
        style={styles.duration}
      >
        {isLoaded || positionMs > 0 ? formatDuration(positionMs) : formatMediaDuration(durationMs)}
      </Text>
      {isLoaded && (
        <Pressable
          role="button"
          aria-label={t`Playback speed: ${speed}`}
          style={({ pressed }) => [styles.button, styles.rateButton, pressed && styles.dimmed]}
          onPress={() => void selectNextRate().catch(reportFailure)}
        >
          <Text
            variant="footnote"
            color={accent}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={[styles.rate, { borderColor: colors[accent] }]}
          >
            {speed}
          </Text>
        </Pressable>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: BUBBLE_PADDING,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  duration: { marginStart: spacing.sm },
  rateButton: { alignItems: 'flex-end' },
  rate: { minWidth: 36, paddingVertical: spacing.xs, borderWidth: sizes.hairline },
  dimmed: { opacity: 0.5 },
});
