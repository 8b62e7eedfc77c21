import { t } from '@lingui/core/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { LoadingState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { BulletList, type Bullet } from '../../components/text/BulletList';
import { Text } from '../../components/text/Text';
import { MINUTE_MS } from '../../model/timer';
import { useIsOffline, useLocaleKey } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { useRelayReport } from '../../store/useRelayReport';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { describeReport } from './describeReport';

function getVisibleFacts(): Bullet[] {
  return [
    {
      title: t`Who is paired with whom`,
      description: t`As IDs. Your chats with a nickname share one, and each chat without a name has its own.`,
    },
    {
      title: t`When you send, and how much`,
      description: t`The time and size of each encrypted item.`,
    },
    { title: t`A nickname, during pairing`, description: t`Only if you choose to share one.` },
    {
      title: t`Your network address`,
      description: t`While you’re connected. It shows which IDs share a phone, and it isn’t stored.`,
    },
  ];
}

function getHiddenFacts(): Bullet[] {
  return [
    {
      title: t`What you say or send`,
      description: t`Text, voice, photos, videos, files and their names.`,
    },
    { title: t`Your name, number or email`, description: t`Mayfly never asks for them.` },
    { title: t`What you call your contacts`, description: t`Private names stay on this phone.` },
    { title: t`Whether you pay`, description: t`Purchases stay between you and the store.` },
  ];
}

export function RelayDataScreen({ navigation }: ScreenProps<'RelayData'>): ReactNode {
  useLocaleKey();
  const { status, refresh } = useRelayReport();
  const isOffline = useIsOffline();
  const now = useCurrentTime(MINUTE_MS);
  return (
    <ListScreen
      title={t`What the relay holds`}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={RefreshCw}
          label={t`Refresh`}
          size={20}
          disabled={status.kind === 'loading'}
          onPress={refresh}
        />
      }
    >
      <Text color="textSecondary" style={styles.block}>
        {t`The relay is the server that passes encrypted messages between phones. This is its own report of what it holds for you.`}
      </Text>

      <SectionLabel>{t`Right now`}</SectionLabel>
      {status.kind === 'loading' && <LoadingState label={t`Asking the relay`} />}
      {status.kind === 'ready' &&
        describeReport(status.report, now).map((row) => <ListRow key={row.title} {...row} />)}
      {status.kind === 'failed' && (
        <ListRow
          title={isOffline ? t`Offline` : t`The relay didn’t answer`}
          description={
            isOffline ? t`The report loads when you’re connected.` : t`Try again in a moment.`
          }
          trailing={<Button compact variant="outlined" label={t`Try again`} onPress={refresh} />}
        />
      )}

      <SectionLabel>{t`It can see`}</SectionLabel>
      <View style={styles.block}>
        <BulletList items={getVisibleFacts()} />
      </View>
      <SectionLabel>{t`It can’t see`}</SectionLabel>
      <View style={styles.block}>
        <BulletList items={getHiddenFacts()} />
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
