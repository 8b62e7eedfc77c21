import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { AnnouncementsMutedContext } from '../components/accessibility/useAnnouncement';
import { DirectionView } from '../components/layout/DirectionView';
import { LockScreen } from '../screens/Lock/LockScreen';
import { useIsLocked } from '../store/hooks';
import { useIsContentHidden } from '../store/useIsContentHidden';

/**
 * Covers `children` while the app is locked. They stay mounted, so that a draft, a scroll offset
 * and the result of a system picker survive.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  const isHidden = useIsContentHidden();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  if (!hasBeenUnlocked) return <LockScreen />;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <AnnouncementsMutedContext value={isHidden}>{children}</AnnouncementsMutedContext>
      </View>
      {isLocked && <LockOverlay />}
    </>
  );
}

function LockOverlay(): ReactNode {
  // iOS cannot present a modal while a system picker is presented.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        <LockScreen />
      </View>
    );
  }
  // A separate window keeps the back button and a hardware keyboard away from the hidden screens.
  return (
    <Modal
      aria-label={t`App lock`}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      <DirectionView style={styles.content}>
        <LockScreen />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
