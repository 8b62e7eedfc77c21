import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonCard } from '../../components/controls/Card';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { QrCode } from '../../components/graphics/QrCode';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { NameSheet } from '../../features/names/NameSheet';
import { formatInvitationTimeLeft } from '../../features/pairing/pairingMessages';
import { ShareButtons } from '../../features/pairing/ShareButtons';
import { getSharedInvitationText } from '../../features/pairing/sharedText';
import { isolateBidi } from '../../model/text';
import { usePairingStore } from '../../store/hooks';
import type { TimedInvitation } from '../../store/useOpenInvitations';
import { spacing } from '../../theme';

interface OpenInvitationViewProps {
  invitation: TimedInvitation;
  link: string;
}

export function OpenInvitationView({ invitation, link }: OpenInvitationViewProps): ReactNode {
  const { lookupId, nickname, note, lifetimeMs, remainingMs } = invitation;
  const setNote = usePairingStore((state) => state.setNote);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const visibility = nickname === null ? t`Without name` : t`As ${{ name: isolateBidi(nickname) }}`;
  const footer = (
    <ShareButtons
      kind="link"
      copiedText={link}
      sharedText={getSharedInvitationText(link, nickname)}
    />
  );

  return (
    <>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Heading align="center">{t`They can join later.`}</Heading>
          <Text variant="caption" color="textSecondary" align="center">
            {t`Works once, even while your phone is off.`}
            {'\n'}
            {t`Whoever opens it first becomes your contact.`}
          </Text>
        </View>
        <View style={styles.code}>
          <QrCode payload={link} label={t`Invitation QR code`} />
          <View style={styles.status}>
            <ProgressRing fraction={remainingMs / lifetimeMs} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.statusText}>
              {formatInvitationTimeLeft(remainingMs)} · {visibility}
            </Text>
          </View>
        </View>
        <ButtonCard
          icon={Pencil}
          title={note ?? t`Add a note`}
          description={t`Only you see this note`}
          onPress={() => setIsEditingNote(true)}
        />
      </ScreenBody>
      {isEditingNote && (
        <NameSheet
          title={t`Who is it for?`}
          description={t`Only you see this note. When they join, it becomes your private name for them.`}
          fieldLabel={t`Note`}
          name={note}
          onSave={(input) => setNote(lookupId, input)}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, gap: spacing.xl },
  introduction: { gap: spacing.md },
  code: { alignItems: 'center', gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
