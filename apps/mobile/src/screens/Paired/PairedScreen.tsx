import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FadeIn } from '../../components/FadeIn';
import { FingerprintCard } from '../../components/FingerprintCard';
import { formatNameInSentence } from '../../components/format';
import { Heading } from '../../components/Heading';
import { MismatchSheet } from '../../components/MismatchSheet';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import { VerifyButton } from '../../components/VerifyButton';
import type { ScreenProps } from '../../navigation/routes';
import { useContact, usePlatform, useProfileStore } from '../../store/hooks';
import { createThemedStyles, spacing } from '../../theme';

export function PairedScreen({ navigation, route }: ScreenProps<'Paired'>): ReactNode {
  const { contactId } = route.params;
  const styles = useStyles();
  const contact = useContact(contactId);
  const deviceId = useProfileStore((state) => state.deviceId);
  const { haptics } = usePlatform();
  const [isMismatchShown, setIsMismatchShown] = useState(false);

  useEffect(() => haptics.play('success'), [haptics]);

  if (!contact) return <Screen />;

  const footer = (
    <>
      <VerifyButton contact={contact} />
      <Button label="Open chat" onPress={() => navigation.replace('Chat', { contactId })} />
    </>
  );

  return (
    <Screen>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <FadeIn style={styles.avatars}>
          <Avatar deviceId={deviceId} size={72} />
          <View style={styles.dot} />
          <View style={styles.dot} />
          <View style={styles.dot} />
          <Avatar deviceId={contactId} size={72} />
        </FadeIn>
        <Heading align="center">Paired with {formatNameInSentence(contact)}</Heading>
        <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
          Compare these with their screen, where the two devices swap places. If all three match, no
          one is in between.
        </Text>
        <FingerprintCard contact={contact} />
        {!contact.isVerified && (
          <Button
            variant="text"
            label="They don’t match"
            onPress={() => setIsMismatchShown(true)}
          />
        )}
      </ScreenBody>
      {isMismatchShown && (
        <MismatchSheet contact={contact} onClose={() => setIsMismatchShown(false)} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: spacing.huge, gap: spacing.sm },
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginBottom: spacing.md,
  },
  dot: { width: 6, height: 6, backgroundColor: colors.accent },
  description: { marginBottom: spacing.lg },
}));
