import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { formatClockTime } from '../../components/format';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRunAction } from '../../components/useRunAction';
import { getContactName } from '../../model/contact';
import { useContact } from '../../store/hooks';
import { useMediaViewer } from '../../store/media/hooks';
import type { MediaViewerState } from '../../store/media/mediaViewerStore';
import { useAppState } from '../../store/useAppState';
import { spacing } from '../../theme';
import { Countdown } from '../Chat/bubble/Countdown';
import { KIND_LABELS } from '../Chat/messageLabels';
import type { ScreenProps } from '../routes';
import { useIsScreenVisible } from '../Chat/useIsScreenVisible';
import { DocumentSummary, FailureState, ProgressState } from './MediaStates';
import { useCloseWhenRevoked } from './useCloseWhenRevoked';
import { VideoPlayback } from './VideoPlayback';
import { ZoomableImage } from './ZoomableImage';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactNode {
  const contact = useContact(route.params.contactId);
  const viewer = useMediaViewer(route.params);
  const { message } = viewer;

  const isRevoked = viewer.viewing.phase === 'revoked';
  useCloseWhenRevoked(isRevoked && contact !== undefined);

  if (!contact || isRevoked) return <Screen />;
  const close = (): void => navigation.goBack();
  return (
    <Screen>
      <AppBar
        title={message?.direction === 'out' ? 'You' : getContactName(contact)}
        subtitle={
          message ? `${KIND_LABELS[message.kind]} · ${formatClockTime(message.sentAt)}` : undefined
        }
        trailing={
          message && (
            <View accessible style={styles.countdown}>
              <Countdown
                message={message}
                variant="caption"
                color="textSecondary"
                ringColor="textAccent"
                ringSize={18}
                notStartedLabel={
                  message.direction === 'in' ? '0:30 after you\nfinish and close' : undefined
                }
              />
            </View>
          )
        }
        onClose={close}
      />
      <ViewerBody viewer={viewer} onClose={close} />
    </Screen>
  );
}

function ViewerBody(props: { viewer: MediaViewerState; onClose: () => void }): ReactNode {
  const { viewing, message, reportUnplayable, openWithAnotherApp } = props.viewer;
  const { recordProgress, recordFinish } = props.viewer;
  const runAction = useRunAction();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [hasPlaybackEnded, setHasPlaybackEnded] = useState(false);

  // An open viewer keeps its plaintext file and delays an "After read" countdown. An unfinished
  // video stays open, and so does a document, which another app may be reading.
  const shouldClose = useAppState() === 'background' && (isImageLoaded || hasPlaybackEnded);
  const closeViewer = useEffectEvent(props.onClose);
  useEffect(() => {
    if (shouldClose) closeViewer();
  }, [shouldClose]);

  function handlePlaybackEnd(): void {
    recordFinish();
    setHasPlaybackEnded(true);
  }

  // A photo can finish loading after the user has left the app.
  const isImageShown = useIsScreenVisible() && isImageLoaded;
  useEffect(() => {
    if (isImageShown) recordFinish();
  }, [isImageShown, recordFinish]);

  // Other media is opened when it shows or plays, so that a failure leaves it unread.
  const isDocumentOpen = viewing.phase === 'open' && message?.kind === 'document';
  useEffect(() => {
    if (isDocumentOpen) recordProgress(0);
  }, [isDocumentOpen, recordProgress]);

  if (viewing.phase === 'opening')
    return <ProgressState title="Decrypting" fraction={viewing.progress} />;
  if (viewing.phase === 'failed')
    return <FailureState error={viewing.error} onClose={props.onClose} />;
  if (viewing.phase !== 'open' || !message?.media) return null;

  const { uri } = viewing.file;
  const caption = message.body !== null && (
    <ScrollView tabIndex={0} style={styles.caption}>
      <Text>{message.body}</Text>
    </ScrollView>
  );
  switch (message.kind) {
    case 'image':
      return (
        <>
          <ZoomableImage
            uri={uri}
            size={message.media}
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
          autoPlay
          caption={caption}
          initialFraction={message.resumeFraction}
          onProgress={recordProgress}
          onEnd={handlePlaybackEnd}
          onError={reportUnplayable}
        />
      );
    default:
      return (
        <>
          <DocumentSummary file={message.media} />
          {caption}
          <View style={styles.footer}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              The app you choose can keep its own copy. Mayfly can’t make that one disappear.
            </Text>
            <Button
              label="Open with…"
              onPress={() => runAction(openWithAnotherApp(), 'No app could open this file.')}
            />
          </View>
        </>
      );
  }
}

const styles = StyleSheet.create({
  countdown: { maxWidth: '45%', paddingHorizontal: spacing.sm },
  caption: {
    flexGrow: 0,
    maxHeight: 110,
    marginVertical: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
