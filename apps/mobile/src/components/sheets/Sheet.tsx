import { t } from '@lingui/core/macro';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import ActionSheet, { useScrollHandlers, type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView, LegacyScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { AppStateMonitor } from '../../platform';
import { useRequiredContext } from '../../store/context';
import { usePlatform } from '../../store/hooks';
import { useIsContentHidden } from '../../store/useIsContentHidden';
import { createThemedStyles, durationsMs, sizes, spacing, useTheme } from '../../theme';
import { useAccessibilityFocus } from '../accessibility/useAccessibilityFocus';
import { DirectionView } from '../layout/DirectionView';
import { Text } from '../text/Text';

/**
 * iOS dismisses a modal some time after it unmounts. A picker or sheet that opens in that interval
 * is dismissed in its place, and the invisible modal then blocks the app.
 */
const MODAL_DISMISSAL_MS = 150;

/** Android pauses `setTimeout` in the background, where no modal has to be waited for. */
function runAfterDismissal(appState: AppStateMonitor, callback: () => void): void {
  if (appState.getState() === 'background') return callback();
  const runOnce = (): void => {
    clearTimeout(timeoutId);
    unsubscribe();
    callback();
  };
  const timeoutId = setTimeout(runOnce, MODAL_DISMISSAL_MS);
  const unsubscribe = appState.onChange((state) => {
    if (state === 'background') runOnce();
  });
}

/** `onClosed` runs after the sheet has left the screen: navigate or open another sheet there. */
type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  return useRequiredContext(CloseSheetContext, 'CloseSheetContext');
}

export interface SheetProps {
  title?: string;
  description?: string;
  /** The accessible name of a sheet that has no title. */
  label?: string;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts: `{isOpen && <Sheet onClose={...} />}`. */
export function Sheet(props: SheetProps): ReactNode {
  // A sheet is a native modal, which would stay in front of the lock screen.
  return useIsContentHidden() ? null : <OpenSheet {...props} />;
}

function OpenSheet({ title, description, label, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { appState } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ActionSheetRef>(null);
  const onClosedRef = useRef<(() => void) | undefined>(undefined);

  useEffect(() => sheetRef.current?.show(), []);

  const closeSheet: CloseSheet = (onClosed) => {
    onClosedRef.current = onClosed;
    sheetRef.current?.hide();
  };

  const handleClose = (): void => {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    onClose();
    if (onClosed) runAfterDismissal(appState, onClosed);
  };

  // The closing animation stops in the background, but a confirmed action must still run.
  useEffect(() =>
    appState.onChange((state) => {
      if (state === 'background' && onClosedRef.current) handleClose();
    }),
  );

  // The library's own modal takes no accessible name and stops short of Android's navigation bar.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label ?? title}
      onRequestClose={() => closeSheet()}
    >
      <DirectionView style={styles.modal}>
        <GestureHandlerRootView>
          <ActionSheet
            ref={sheetRef}
            isModal={false}
            closeOnPressBack={false}
            gestureEnabled
            disableElevation
            animated={!isMotionReduced}
            drawUnderStatusBar={false}
            overlayColor={colors.scrim}
            defaultOverlayOpacity={1}
            backdropProps={{ role: 'button', 'aria-label': t`Dismiss` }}
            containerStyle={styles.container}
            indicatorStyle={styles.grip}
            onClose={handleClose}
          >
            <SheetScrollView>
              <View style={styles.content} onAccessibilityEscape={() => closeSheet()}>
                {/* A new title is a new step, which takes the focus again. */}
                <SheetHeader key={title} title={title} description={description} label={label} />
                <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
              </View>
            </SheetScrollView>
          </ActionSheet>
        </GestureHandlerRootView>
      </DirectionView>
    </Modal>
  );
}

/** Takes the screen reader's focus, which would otherwise start on the backdrop. */
function SheetHeader({
  title,
  description,
  label,
}: Omit<SheetProps, 'onClose' | 'children'>): ReactNode {
  const styles = useStyles();
  // A view cannot take the focus while it is still below the screen.
  const headingRef = useAccessibilityFocus(true, durationsMs.entrance);
  const headingProps = { ref: headingRef, accessible: true, role: 'heading' } as const;
  if (title === undefined) {
    return <View {...headingProps} aria-label={label} style={styles.invisibleHeader} />;
  }
  return (
    <View style={styles.header}>
      <View {...headingProps}>
        <Text variant="title">{title}</Text>
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

/** The library's ScrollView predates Gesture Handler 3, where the sheet's pan would cancel it. */
function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const handlers = useScrollHandlers<LegacyScrollView>();
  return (
    <LegacyScrollView {...handlers} bounces={false} keyboardShouldPersistTaps="handled">
      {children}
    </LegacyScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { flex: 1 },
  container: {
    backgroundColor: colors.background,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    // The library replaces a radius of 0 with its default of 10.
    borderTopLeftRadius: 0.01,
    borderTopRightRadius: 0.01,
  },
  grip: {
    width: 36,
    height: 3,
    borderRadius: 0,
    marginTop: spacing.md,
    backgroundColor: colors.textSecondary,
  },
  content: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg, gap: spacing.sm },
  // Covers the top padding, since a screen reader skips a view without an area.
  invisibleHeader: { position: 'absolute', top: 0, start: 0, end: 0, height: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
}));
