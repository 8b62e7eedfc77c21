import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useRunAction } from '../../components/feedback/useRunAction';
import { DirectionView } from '../../components/layout/DirectionView';
import { Text } from '../../components/text/Text';
import type { Media } from '../../model/media';
import type { Message } from '../../model/message';
import { useMediaFile } from '../../store/media/hooks';
import type { ProgressRecorder } from '../../store/media/progressRecorder';
import { useAppState } from '../../store/useAppState';
import { spacing } from '../../theme';
import { getTextDirection } from '../Chat/bubble/textLayout';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { DocumentSummary, FailureState, ProgressState } from './MediaStates';
import { VideoPlayback } from './VideoPlayback';
import { ZoomableImage } from './ZoomableImage';

interface MediaPageProps {
  message: Message;
  media: Media;
  /** False for a neighbour that is loaded in advance. It records nothing. */
  isCurrent: boolean;
  recorder: ProgressRecorder;
  onZoomChange: (isZoomed: boolean) => void;
  onClose: () => void;
}

/** Holds one downloaded file as plaintext while it is mounted. */
export function MediaPage(props: MediaPageProps): ReactNode {
  const { message, media, isCurrent, recorder, onZoomChange, onClose } = props;
  const { recordProgress, recordFinish, recordFailure } = recorder;
  const { viewing, reopen, reportUnplayable, openWithAnotherApp } = useMediaFile({
    contactId: message.contactId,
    id: message.id,
  });
  const runAction = useRunAction();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [hasPlaybackEnded, setHasPlaybackEnded] = useState(false);
  const isInBackground = useAppState() === 'background';

  // An open viewer keeps its plaintext file and delays an "After read" countdown. A document stays
  // open, because another app may be reading it.
  const shouldClose = isInBackground && isCurrent && (isImageLoaded || hasPlaybackEnded);
  const closeViewer = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) closeViewer();
  }, [shouldClose]);

  // An unfinished video loses its plaintext in the background, and returns paused at its position.
  const playedFractionRef = useRef(message.resumeFraction);
  const [suspendedFraction, setSuspendedFraction] = useState<number | null>(null);
  const shouldSuspend = isInBackground && message.kind === 'video' && !hasPlaybackEnded;
  useEffect(() => {
    if (!shouldSuspend) return;
    setSuspendedFraction(playedFractionRef.current);
    reopen();
  }, [shouldSuspend, reopen]);

  function handlePlaybackProgress(fraction: number): void {
    playedFractionRef.current = fraction;
    recordProgress(fraction);
  }

  function handlePlaybackEnd(): void {
    recordFinish();
    setHasPlaybackEnded(true);
  }

  // A photo can finish loading after the user has left the app.
  const isImageShown = useIsScreenVisible() && isCurrent && isImageLoaded;
  useEffect(() => {
    if (isImageShown) recordFinish();
  }, [isImageShown, recordFinish]);

  // Other media is opened when it shows or plays, so that a failure leaves it unread.
  const isDocumentOpen = viewing.phase === 'open' && message.kind === 'document';
  useEffect(() => {
    if (isDocumentOpen) recordProgress(0);
  }, [isDocumentOpen, recordProgress]);

  const isFailureShown = isCurrent && viewing.phase === 'failed';
  useEffect(() => {
    if (isFailureShown) recordFailure();
  }, [isFailureShown, recordFailure]);

  if (viewing.phase === 'opening')
    return <ProgressState title={t`Decrypting`} fraction={viewing.progress} />;
  if (viewing.phase === 'failed')
    return isCurrent && <FailureState error={viewing.error} onClose={onClose} />;

  const { uri } = viewing.file;
  const caption = isCurrent && message.body !== null && (
    <ScrollView tabIndex={0} style={styles.caption}>
      <DirectionView direction={getTextDirection(message.body)}>
        <Text>{message.body}</Text>
      </DirectionView>
    </ScrollView>
  );
  switch (message.kind) {
    case 'image':
      return (
        <>
          <ZoomableImage
            uri={uri}
            isActive={isCurrent}
            onZoomChange={onZoomChange}
            onLoad={() => setIsImageLoaded(true)}
            onError={reportUnplayable}
          />
          {caption}
        </>
      );
    case 'video':
      return (
        <VideoPlayback
          uri={uri}
          autoPlay={suspendedFraction === null}
          caption={caption}
          initialFraction={suspendedFraction ?? message.resumeFraction}
          onProgress={handlePlaybackProgress}
          onEnd={handlePlaybackEnd}
          onError={reportUnplayable}
        />
      );
    default:
      return (
        <>
          <DocumentSummary file={media} />
          {caption}
          <View style={styles.footer}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t`The app you choose can keep its own copy. Mayfly can’t make that one disappear.`}
            </Text>
            {/* This finishes a document: Mayfly itself shows only its name. */}
            <Button
              label={t`Open with…`}
              onPress={() =>
                runAction(
                  openWithAnotherApp(media.mime).then(recordFinish),
                  t`No app could open this file.`,
                )
              }
            />
          </View>
        </>
      );
  }
}

const styles = StyleSheet.create({
  caption: {
    flexGrow: 0,
    maxHeight: 110,
    marginVertical: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
