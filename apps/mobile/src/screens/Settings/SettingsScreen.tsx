import { useState, type ReactNode } from 'react';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAppLockStore } from '../../store/hooks';
import { METHOD_LABELS } from '../AppLock/lockLabels';
import type { ScreenProps } from '../routes';
import { AppearanceRow } from './AppearanceRow';
import { DeliveryRow } from './DeliveryRow';
import { KeyboardSuggestionsRow } from './KeyboardSuggestionsRow';
import { LanguageRow } from './LanguageRow';
import { ProfileRow } from './ProfileRow';
import { SubscriptionRows } from './SubscriptionRows';
import { WipeSheet } from './WipeSheet';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [isWipeSheetOpen, setIsWipeSheetOpen] = useState(false);
  const lockMethod = useAppLockStore((state) => state.method);
  return (
    <ListScreen title="Settings" onBack={navigation.goBack}>
      <ProfileRow />

      <SectionLabel>App</SectionLabel>
      <DeliveryRow />
      <AppearanceRow />
      <LanguageRow />

      <SectionLabel>Privacy</SectionLabel>
      <ListRow
        title="App lock"
        value={METHOD_LABELS[lockMethod]}
        onPress={() => navigation.navigate('AppLock')}
      />
      <KeyboardSuggestionsRow />
      <ListRow title="What the relay holds" onPress={() => navigation.navigate('RelayData')} />

      <SubscriptionRows />

      <SectionLabel>This phone</SectionLabel>
      <ListRow title="About" onPress={() => navigation.navigate('About')} />
      <ListRow title="Wipe identity" isDestructive onPress={() => setIsWipeSheetOpen(true)} />
      {isWipeSheetOpen && <WipeSheet onClose={() => setIsWipeSheetOpen(false)} />}
    </ListScreen>
  );
}
