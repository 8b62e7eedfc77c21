import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { DoubleTapGuard } from '../../components/controls/DoubleTapGuard';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { Avatar } from '../../components/graphics/Avatar';
import { FadeIn } from '../../components/layout/FadeIn';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { DeliverySheet } from '../../features/delivery/DeliverySheet';
import { FingerprintCard } from '../../features/verification/FingerprintCard';
import { VerifiedStatus } from '../../features/verification/VerifiedStatus';
import { formatNameInSentence } from '../../i18n/format';
import { useContact, useDeliveryStore, useLocaleKey, usePlatform } from '../../store/hooks';
import { createThemedStyles, spacing } from '../../theme';
import type { ScreenProps } from '../routes';

/** A longer name starts its own line, so that it does not break in the middle. */
const MAX_INLINE_NAME_LENGTH = 10;

export function PairedScreen({ navigation, route }: ScreenProps<'Paired'>): ReactNode {
  useLocaleKey();
  const { contactId } = route.params;
  const styles = useStyles();
  const contact = useContact(contactId);
  const { haptics } = usePlatform();
  const isShortScreen = useIsShortScreen();
  const hasChosenDelivery = useDeliveryStore((state) => state.hasChosenMode);
  const [isDeliveryShown, setIsDeliveryShown] = useState(false);

  useEffect(() => haptics.play('success'), [haptics]);

  if (!contact) return <Screen />;

  const name = formatNameInSentence(contact);
  const openChat = (): void => navigation.replace('Chat', { contactId });
  const footer = (
    <DoubleTapGuard>
      {contact.isVerified ? (
        <VerifiedStatus />
      ) : (
        <Button
          variant="text"
          label={t`Verify now`}
          onPress={() => navigation.navigate('Verify', { contactId })}
        />
      )}
      <Button
        label={t`Open chat`}
        onPress={hasChosenDelivery ? openChat : () => setIsDeliveryShown(true)}
      />
    </DoubleTapGuard>
  );

  return (
    <Screen>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        {!isShortScreen && (
          <FadeIn style={styles.avatars}>
            <Avatar deviceId={contact.identityId} size={72} />
            <View style={styles.dot} />
            <View style={styles.dot} />
            <View style={styles.dot} />
            <Avatar deviceId={contact.deviceId} size={72} />
          </FadeIn>
        )}
        <Heading align="center">
          {name.length > MAX_INLINE_NAME_LENGTH
            ? t`Paired with\n${name}.`
            : t`Paired with ${name}.`}
        </Heading>
        <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
          {t`Both phones show exactly this.\nIf they do, no one is in between.`}
        </Text>
        <FingerprintCard isSymmetric contact={contact} />
        {contact.hasEnded && (
          <InlineMessage
            message={t`This connection has ended: their phone didn’t accept it, or they removed you.`}
          />
        )}
      </ScreenBody>
      {isDeliveryShown && <DeliverySheet onClose={openChat} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: spacing.lg, gap: spacing.sm },
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginTop: spacing.huge,
    marginBottom: spacing.md,
  },
  dot: { width: 6, height: 6, backgroundColor: colors.accent },
  description: { alignSelf: 'center', maxWidth: 300, marginBottom: spacing.lg },
}));
