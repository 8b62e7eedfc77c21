import { useState, type ReactNode } from 'react';
import { ListRow, SectionLabel } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import type { ScreenProps } from '../routes';
import { AppearanceRow } from './AppearanceRow';
import { AppLockRow } from './AppLockRow';
import { DeliveryRow } from './DeliveryRow';
import { ProfileRow } from './ProfileRow';
import { SubscriptionRows } from './SubscriptionRows';
import { WipeSheet } from './WipeSheet';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [isWipeSheetOpen, setIsWipeSheetOpen] = useState(false);
  return (
    <ListScreen title="Settings" onBack={navigation.goBack}>
      <ProfileRow />

      <SectionLabel>App</SectionLabel>
      <DeliveryRow />
      <AppearanceRow />

      <SectionLabel>Privacy</SectionLabel>
      <AppLockRow />
      <ListRow title="What the relay holds" onPress={() => navigation.navigate('RelayData')} />

      <SubscriptionRows />

      <SectionLabel>This phone</SectionLabel>
      <ListRow title="Wipe identity" isDestructive onPress={() => setIsWipeSheetOpen(true)} />
      {isWipeSheetOpen && <WipeSheet onClose={() => setIsWipeSheetOpen(false)} />}
    </ListScreen>
  );
}
