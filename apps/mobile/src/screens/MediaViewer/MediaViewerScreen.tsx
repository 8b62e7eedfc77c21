import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/feedback/EmptyState';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { getContactNameParts } from '../../i18n/contactName';
import { formatCountdown } from '../../i18n/formatTime';
import type { Message } from '../../model/message';
import { TIMER_DURATIONS_MS } from '../../model/timer';
import { useContact, useLocaleKey } from '../../store/hooks';
import { useAlbumViewer } from '../../store/media/hooks';
import { spacing } from '../../theme';
import { Countdown } from '../Chat/bubble/Countdown';
import type { ScreenProps } from '../routes';
import { formatViewerSubtitle } from './formatViewerSubtitle';
import { FailureState } from './MediaStates';
import { PageControls, Pager } from './Pager';
import { useCloseWhenRevoked } from './useCloseWhenRevoked';
import { ViewerPage } from './ViewerPage';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactNode {
  useLocaleKey();
  const contact = useContact(route.params.contactId);
  const viewer = useAlbumViewer(route.params);
  const { phase, pages, currentId } = viewer;
  const [isZoomed, setIsZoomed] = useState(false);

  useCloseWhenRevoked(phase === 'revoked' && contact !== undefined);
  if (!contact || phase === 'revoked') return <Screen />;

  const currentIndex = pages.findIndex(({ id }) => id === currentId);
  const message = pages[currentIndex]?.message;
  const isOwn = pages.some((page) => page.message?.direction === 'out');
  const closeScreen = (): void => navigation.goBack();

  function showPageAt(index: number): void {
    const page = pages[index];
    if (page === undefined) return;
    setIsZoomed(false);
    viewer.showPage(page.id);
  }

  return (
    <Screen>
      <AppBar
        title={isOwn ? t`You` : getContactNameParts(contact)}
        subtitle={message ? formatViewerSubtitle(message) : undefined}
        trailing={message && <ViewerCountdown message={message} />}
        onClose={closeScreen}
      />
      {phase === 'loading' && <LoadingState />}
      {phase === 'failed' && <FailureState error={null} onClose={closeScreen} />}
      {phase === 'ready' && (
        <>
          <Pager
            pages={pages}
            currentIndex={currentIndex}
            isSwipeEnabled={pages.length > 1 && !isZoomed}
            onChangeIndex={showPageAt}
            renderPage={(page) => (
              <ViewerPage
                page={page}
                viewer={viewer}
                onZoomChange={setIsZoomed}
                onClose={closeScreen}
              />
            )}
          />
          {pages.length > 1 && (
            <PageControls
              index={currentIndex}
              pageCount={pages.length}
              onChangeIndex={showPageAt}
            />
          )}
        </>
      )}
    </Screen>
  );
}

function ViewerCountdown({ message }: { message: Message }): ReactNode {
  const countdown = formatCountdown(TIMER_DURATIONS_MS.afterRead);
  return (
    <View accessible style={styles.countdown}>
      <Countdown
        message={message}
        variant="caption"
        color="textSecondary"
        ringColor="textAccent"
        ringSize={18}
        notStartedLabel={
          message.direction === 'in' ? t`${countdown} after you\nfinish and close` : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { maxWidth: '45%', paddingHorizontal: spacing.sm },
});
