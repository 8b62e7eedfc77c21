import { t } from '@lingui/core/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { OptionCard, OptionGroup } from '../../components/controls/Card';
import { useRunAction } from '../../components/feedback/useRunAction';
import type { IconComponent } from '../../components/graphics/Icon';
import { Sheet, useCloseSheet } from '../../components/sheets/Sheet';
import type { DeliveryMode } from '../../model/delivery';
import { useDeliveryStore } from '../../store/hooks';
import { spacing } from '../../theme';
import { DeliveryWarnings } from './DeliveryWarnings';

interface DeliveryOption {
  icon: IconComponent;
  title: string;
  description: string;
}

export function getDeliveryOption(mode: DeliveryMode): DeliveryOption {
  return {
    instant: {
      icon: Zap,
      title: t`Instantly`,
      description: t`Stays connected. It costs battery, and the relay sees this phone as present.`,
    },
    periodic: {
      icon: Clock,
      title: t`Periodically`,
      description: t`About every 15 minutes, or later when idle. A 5-minute message can expire first.`,
    },
    whenOpen: {
      icon: BellOff,
      title: t`Only when open`,
      description: t`No notifications. Messages wait on the relay for up to 7 days.`,
    },
  }[mode];
}

function getIosPeriodicDescription(): string {
  return t`iOS chooses when Mayfly checks. That can be hours later, after a message has expired, and never once you swipe Mayfly away.`;
}

/** However it is closed, the selected mode applies, so the sheet opens by itself only once. */
export function DeliverySheet({ onClose }: { onClose: () => void }): ReactNode {
  const modes = useDeliveryStore((state) => state.modes);
  const currentMode = useDeliveryStore((state) => state.mode);
  const hasChosenMode = useDeliveryStore((state) => state.hasChosenMode);
  const chooseMode = useDeliveryStore((state) => state.chooseMode);
  const runAction = useRunAction();
  const [selectedMode, setSelectedMode] = useState(currentMode);
  const title = t`New messages`;
  const isIos = !modes.includes('instant');

  const handleClose = (): void => {
    if (!hasChosenMode || selectedMode !== currentMode) runAction(chooseMode(selectedMode));
    onClose();
  };

  return (
    <Sheet
      title={title}
      description={t`How should they reach you while Mayfly is closed? A notification says only “New message”.`}
      onClose={handleClose}
    >
      <OptionGroup label={title}>
        {modes.map((mode) => (
          <OptionCard
            key={mode}
            {...getDeliveryOption(mode)}
            {...(isIos && mode === 'periodic' && { description: getIosPeriodicDescription() })}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </OptionGroup>
      <DeliveryWarnings mode={selectedMode} />
      <DoneButton />
    </Sheet>
  );
}

function DoneButton(): ReactNode {
  const closeSheet = useCloseSheet();
  return <Button label={t`Done`} onPress={() => closeSheet()} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
