import { t } from '@lingui/core/macro';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { useRunAction } from '../../components/feedback/useRunAction';
import type { IconComponent } from '../../components/graphics/Icon';
import {
  filterRestrictions,
  type DeliveryMode,
  type DeliveryRestriction,
} from '../../model/delivery';
import { useDeliveryStore } from '../../store/hooks';
import { useAppState } from '../../store/useAppState';

interface Warning {
  icon: IconComponent;
  message: string;
  action: string;
}

function getWarning(restriction: DeliveryRestriction): Warning {
  return {
    notificationsDenied: {
      icon: BellOff,
      message: t`Notifications are off. You won’t be told of new messages.`,
      action: t({ message: 'Turn on', context: 'Notifications' }),
    },
    wakesDenied: {
      icon: RefreshCwOff,
      message: t`Background activity is off, so Mayfly can’t check while it’s closed.`,
      action: t`Allow`,
    },
    batteryOptimized: {
      icon: BatteryWarning,
      message: t`Android may stop Mayfly to save battery. Find it under All apps and choose Don’t optimize.`,
      action: t`Open list`,
    },
  }[restriction];
}

/** The system settings that restrict `mode`, each with a way to change it. */
export function DeliveryWarnings({ mode }: { mode: DeliveryMode }): ReactNode {
  const restrictions = useDeliveryStore((state) => state.restrictions);
  const hasRequestedPermission = useDeliveryStore(
    (state) => state.hasChosenMode && state.mode !== 'whenOpen',
  );
  const loadRestrictions = useDeliveryStore((state) => state.loadRestrictions);
  const requestRestrictionRemoval = useDeliveryStore((state) => state.requestRestrictionRemoval);
  const runAction = useRunAction();
  const isActive = useAppState() === 'active';

  // The user changes these settings outside the app.
  useEffect(() => {
    if (isActive) void loadRestrictions();
  }, [isActive, loadRestrictions]);

  return filterRestrictions(mode, restrictions)
    .filter((restriction) => restriction !== 'notificationsDenied' || hasRequestedPermission)
    .map((restriction) => {
      const { action, ...content } = getWarning(restriction);
      const handlePress = (): void => runAction(requestRestrictionRemoval(restriction));
      return (
        <Banner
          key={restriction}
          {...content}
          trailing={<Button compact variant="text" label={action} onPress={handlePress} />}
        />
      );
    });
}
