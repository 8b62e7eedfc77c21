import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { BulletList, type Bullet } from '../text/BulletList';
import { Sheet, useCloseSheet } from './Sheet';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

interface ConfirmationSheetProps extends ConfirmationButtonsProps {
  title: string;
  description?: string;
  consequences?: readonly Bullet[];
  /** Shown above the buttons. */
  children?: ReactNode;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  description,
  consequences,
  children,
  onClose,
  ...buttonProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} description={description} onClose={onClose}>
      {consequences && <BulletList items={consequences} />}
      {children}
      <ConfirmationButtons {...buttonProps} />
    </Sheet>
  );
}

export function ConfirmationButtons({
  confirmLabel,
  cancelLabel = t`Cancel`,
  isDestructive = false,
  onConfirm,
}: ConfirmationButtonsProps): ReactNode {
  const closeSheet = useCloseSheet();
  const { haptics } = usePlatform();
  const handleConfirm = (): void => {
    haptics.play(isDestructive ? 'warning' : 'selection');
    closeSheet(onConfirm);
  };
  return (
    <View style={styles.buttons}>
      <Button variant="outlined" label={cancelLabel} onPress={() => closeSheet()} />
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.lg, gap: spacing.sm } });
