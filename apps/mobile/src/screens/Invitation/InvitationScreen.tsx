import { t } from '@lingui/core/macro';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRunAction } from '../../components/feedback/useRunAction';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { Text } from '../../components/text/Text';
import { useContact, useLocaleKey, usePairingStore } from '../../store/hooks';
import { useOpenInvitations } from '../../store/useOpenInvitations';
import { sizes, spacing } from '../../theme';
import { resetToContact } from '../resetToContact';
import type { ScreenProps } from '../routes';
import { OpenInvitationView } from './OpenInvitationView';

export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>): ReactNode {
  useLocaleKey();
  const { lookupId } = route.params;
  const invitation = useOpenInvitations().find((item) => item.lookupId === lookupId);
  const contactId = usePairingStore((state) => state.invitedContactIds[lookupId]);
  const isContactLoaded = useContact(contactId ?? '') !== undefined;
  const revokeInvitation = usePairingStore((state) => state.revokeInvitation);
  const runAction = useRunAction();
  const [step, setStep] = useState<'showing' | 'confirming' | 'revoked'>('showing');

  useEffect(() => {
    if (contactId && isContactLoaded && navigation.isFocused()) {
      resetToContact(navigation, 'Paired', contactId);
    }
  }, [contactId, isContactLoaded, navigation]);

  const revokeAndClose = (): void => {
    setStep('revoked');
    runAction(revokeInvitation(lookupId), t`Couldn’t revoke the invitation. Try again.`);
    navigation.goBack();
  };

  if (step === 'revoked' || contactId) {
    return (
      <Screen>
        <AppBar onBack={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppBar
        onBack={navigation.goBack}
        trailing={invitation?.link && <RevokeButton onPress={() => setStep('confirming')} />}
      />
      {!invitation && (
        <EmptyState
          icon={TimerOff}
          title={t`Invitation expired`}
          description={t`It can’t be used any more. If someone joined in time, they’ll appear in Chats.`}
          action={{ label: t`New invitation`, onPress: () => navigation.replace('Pair') }}
        />
      )}
      {invitation?.link === null && (
        <EmptyState
          icon={Link2Off}
          title={t`This invitation no longer works`}
          description={t`No one was added. They may have joined and left again, or the relay lost it. Send them a new one.`}
          action={{ label: t`Remove it`, onPress: revokeAndClose }}
        />
      )}
      {invitation?.link && <OpenInvitationView invitation={invitation} link={invitation.link} />}
      {step === 'confirming' && (
        <ConfirmationSheet
          title={t`Revoke this invitation?`}
          description={t`No one will become your contact through it, even if they’ve already opened it.`}
          confirmLabel={t`Revoke`}
          isDestructive
          onConfirm={revokeAndClose}
          onClose={() => setStep('showing')}
        />
      )}
    </Screen>
  );
}

function RevokeButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.revokeButton, pressed && styles.pressed]}
    >
      <Text variant="button" color="textError">
        {t`Revoke`}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  revokeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: 0.6 },
});
