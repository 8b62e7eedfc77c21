import { useState, type ReactNode } from 'react';
import { Fingerprint } from '../../components/FingerprintCard';
import { IdentityHeader } from '../../components/IdentityHeader';
import { ListRow, SectionLabel } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { NicknameSheet } from '../../components/NicknameSheet';
import { getDeviceFingerprint } from '../../model/contact';
import { useProfileStore } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { AppearanceRow } from './AppearanceRow';
import { AppLockRow } from './AppLockRow';
import { SubscriptionRows } from './SubscriptionRows';
import { WipeSheet } from './WipeSheet';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const deviceId = useProfileStore((state) => state.deviceId);
  const nickname = useProfileStore((state) => state.nickname);
  const [openSheet, setOpenSheet] = useState<'nickname' | 'wipe' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <ListScreen title="Settings" onBack={navigation.goBack}>
      <IdentityHeader deviceId={deviceId} name={nickname ?? 'Anonymous'}>
        <Fingerprint
          label="Device fingerprint"
          value={getDeviceFingerprint(deviceId)}
          testID="device-fingerprint"
          align="center"
        />
      </IdentityHeader>

      <SectionLabel>You</SectionLabel>
      <ListRow
        title="Nickname"
        value={nickname ?? 'None'}
        onPress={() => setOpenSheet('nickname')}
      />
      <AppearanceRow />

      <SectionLabel>Privacy</SectionLabel>
      <AppLockRow />
      <ListRow title="What the relay holds" onPress={() => navigation.navigate('RelayData')} />

      <SubscriptionRows />

      <SectionLabel>This phone</SectionLabel>
      <ListRow title="Wipe identity" isDestructive onPress={() => setOpenSheet('wipe')} />

      {openSheet === 'nickname' && <NicknameSheet onClose={closeSheet} />}
      {openSheet === 'wipe' && <WipeSheet onClose={closeSheet} />}
    </ListScreen>
  );
}
