import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { LoadingState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { BulletList } from '../../components/text/BulletList';
import { Text } from '../../components/text/Text';
import { MINUTE_MS } from '../../model/timer';
import { useIsOffline } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { useRelayReport } from '../../store/useRelayReport';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { describeReport } from './describeReport';

const VISIBLE_FACTS = [
  {
    title: 'Who is paired with whom',
    description:
      'As IDs. Your chats with a nickname share one, and each chat without a name has its own.',
  },
  {
    title: 'When you send, and how much',
    description: 'The time and size of each encrypted item.',
  },
  { title: 'A nickname, during pairing', description: 'Only if you choose to share one.' },
  {
    title: 'Your network address',
    description: 'While you’re connected. It shows which IDs share a phone, and it isn’t stored.',
  },
];

const HIDDEN_FACTS = [
  {
    title: 'What you say or send',
    description: 'Text, voice, photos, videos, files and their names.',
  },
  { title: 'Your name, number or email', description: 'Mayfly never asks for them.' },
  { title: 'What you call your contacts', description: 'Private names stay on this phone.' },
  { title: 'Whether you pay', description: 'Purchases stay between you and the store.' },
];

export function RelayDataScreen({ navigation }: ScreenProps<'RelayData'>): ReactNode {
  const { status, refresh } = useRelayReport();
  const isOffline = useIsOffline();
  const now = useCurrentTime(MINUTE_MS);
  return (
    <ListScreen
      title="What the relay holds"
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={RefreshCw}
          label="Refresh"
          size={20}
          disabled={status.kind === 'loading'}
          onPress={refresh}
        />
      }
    >
      <Text color="textSecondary" style={styles.block}>
        The relay is the server that passes encrypted messages between phones. This is its own
        report of what it holds for you.
      </Text>

      <SectionLabel>Right now</SectionLabel>
      {status.kind === 'loading' && <LoadingState label="Asking the relay" />}
      {status.kind === 'ready' &&
        describeReport(status.report, now).map((row) => <ListRow key={row.title} {...row} />)}
      {status.kind === 'failed' && (
        <ListRow
          title={isOffline ? 'Offline' : 'The relay didn’t answer'}
          description={
            isOffline ? 'The report loads when you’re connected.' : 'Try again in a moment.'
          }
          trailing={<Button compact variant="outlined" label="Try again" onPress={refresh} />}
        />
      )}

      <SectionLabel>It can see</SectionLabel>
      <View style={styles.block}>
        <BulletList items={VISIBLE_FACTS} />
      </View>
      <SectionLabel>It can’t see</SectionLabel>
      <View style={styles.block}>
        <BulletList items={HIDDEN_FACTS} />
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
