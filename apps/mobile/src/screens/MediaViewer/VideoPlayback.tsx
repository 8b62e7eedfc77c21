import { t } from '@lingui/core/macro';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import type { IconComponent } from '../../components/graphics/Icon';
import { DirectionView } from '../../components/layout/DirectionView';
import { Text } from '../../components/text/Text';
import { formatDuration, formatMediaDuration } from '../../i18n/formatTime';
import type { VideoPlayerHandle } from '../../platform';
import { usePlatform } from '../../store/hooks';
import { createThemedStyles, spacing } from '../../theme';
import { Scrubber } from '../Chat/media/Scrubber';
import { useIsScreenVisible } from '../useIsScreenVisible';

type PlaybackPhase = 'playing' | 'paused' | 'ended';

function getToggleButton(phase: PlaybackPhase): { icon: IconComponent; label: string } {
  return {
    playing: { icon: Pause, label: t`Pause` },
    paused: { icon: Play, label: t`Play` },
    ended: { icon: RotateCcw, label: t`Play again` },
  }[phase];
}

interface VideoPlaybackProps {
  uri: string;
  autoPlay?: boolean;
  /** Shown between the picture and the controls. */
  caption?: ReactNode;
  /** Where playback starts, from 0 to 1. */
  initialFraction?: number;
  /** Called only once the video has played. */
  onProgress?: (fraction: number) => void;
  onEnd?: () => void;
  onError: () => void;
}

export function VideoPlayback({
  uri,
  autoPlay = false,
  caption,
  initialFraction = 0,
  onProgress,
  onEnd,
  onError,
}: VideoPlaybackProps): ReactNode {
  const styles = useStyles();
  const { views } = usePlatform();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [phase, setPhase] = useState<PlaybackPhase>(autoPlay ? 'playing' : 'paused');
  const [positionMs, setPositionMs] = useState(0);
  const [durationMs, setDurationMs] = useState(0);

  // It stays paused after the user returns to the app.
  const isVisible = useIsScreenVisible();
  if (!isVisible && phase === 'playing') setPhase('paused');

  function seek(targetMs: number): void {
    playerRef.current?.seek(targetMs);
    setPositionMs(targetMs);
    if (phase === 'ended') setPhase('paused');
  }

  function handleLoad(loadedDurationMs: number): void {
    setDurationMs(loadedDurationMs);
    if (initialFraction > 0) seek(initialFraction * loadedDurationMs);
  }

  function handleProgress(newPositionMs: number): void {
    setPositionMs(newPositionMs);
    if (newPositionMs > 0 && durationMs > 0) onProgress?.(newPositionMs / durationMs);
  }

  function handleEnd(): void {
    setPhase('ended');
    onEnd?.();
  }

  function togglePlayback(): void {
    if (phase === 'ended') seek(0);
    setPhase(phase === 'playing' ? 'paused' : 'playing');
  }

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} style={styles.picture} onPress={togglePlayback}>
        <views.VideoPlayer
          ref={playerRef}
          uri={uri}
          paused={phase !== 'playing'}
          onLoad={handleLoad}
          onProgress={handleProgress}
          onEnd={handleEnd}
          onError={onError}
        />
      </Pressable>
      {caption}
      <DirectionView direction="ltr" style={styles.controls}>
        <IconButton {...getToggleButton(phase)} color="textAccent" onPress={togglePlayback} />
        <Text variant="monoSmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {phase === 'ended' ? formatMediaDuration(durationMs) : formatDuration(positionMs)}
        </Text>
        <Scrubber
          positionMs={phase === 'ended' ? durationMs : positionMs}
          durationMs={durationMs}
          onSeek={seek}
          renderTrack={(fraction) => (
            <View style={styles.track}>
              <View style={[styles.playedTrack, { width: `${fraction * 100}%` }]} />
              <View style={styles.thumb} />
            </View>
          )}
        />
        <Text variant="monoSmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatMediaDuration(durationMs)}
        </Text>
      </DirectionView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  track: { height: 3, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.border },
  playedTrack: { height: 3, backgroundColor: colors.accent },
  thumb: { width: 10, height: 10, marginStart: -5, backgroundColor: colors.accent },
}));
