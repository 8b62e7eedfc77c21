import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAppLockStore, useLocaleKey } from '../../store/hooks';
import { formatLockMethod } from '../AppLock/lockLabels';
import type { ScreenProps } from '../routes';
import { AppearanceRow } from './AppearanceRow';
import { DeliveryRow } from './DeliveryRow';
import { KeyboardSuggestionsRow } from './KeyboardSuggestionsRow';
import { LanguageRow } from './LanguageRow';
import { ProfileRow } from './ProfileRow';
import { SubscriptionRows } from './SubscriptionRows';
import { WipeSheet } from './WipeSheet';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  useLocaleKey();
  const [isWipeSheetOpen, setIsWipeSheetOpen] = useState(false);
  const lockMethod = useAppLockStore((state) => state.method);
  return (
    <ListScreen title={t`Settings`} onBack={navigation.goBack}>
      <ProfileRow />

      <SectionLabel>{t`App`}</SectionLabel>
      <DeliveryRow />
      <AppearanceRow />
      <LanguageRow />

      <SectionLabel>{t`Privacy`}</SectionLabel>
      <ListRow
        title={t`App lock`}
        value={formatLockMethod(lockMethod)}
        onPress={() => navigation.navigate('AppLock')}
      />
      <KeyboardSuggestionsRow />
      <ListRow title={t`What the relay holds`} onPress={() => navigation.navigate('RelayData')} />

      <SubscriptionRows />

      <SectionLabel>{t`This phone`}</SectionLabel>
      <ListRow title={t`About`} onPress={() => navigation.navigate('About')} />
      <ListRow title={t`Wipe identity`} isDestructive onPress={() => setIsWipeSheetOpen(true)} />
      {isWipeSheetOpen && <WipeSheet onClose={() => setIsWipeSheetOpen(false)} />}
    </ListScreen>
  );
}
