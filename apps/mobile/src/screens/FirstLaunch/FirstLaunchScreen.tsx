import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { describeFailure } from '../../components/feedback/describeFailure';
import { Logo } from '../../components/graphics/Logo';
import { FadeIn } from '../../components/layout/FadeIn';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { BulletList } from '../../components/text/BulletList';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { NameField } from '../../features/names/NameField';
import { isNicknameTooLong } from '../../model/nickname';
import { useAppStore, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';

const PRINCIPLES = [
  { title: 'Nothing is registered', description: 'No account, phone number or email.' },
  { title: 'This phone is your identity', description: 'Your keys are made here and stay here.' },
  { title: 'Read, then gone', description: 'No archive and no backup.' },
];

const TRIAL = { title: 'Free for 7 days', description: 'Then sending needs a subscription.' };

export function FirstLaunchScreen(): ReactNode {
  const createIdentity = useAppStore((state) => state.createIdentity);
  const hasPendingPurges = useAppStore((state) => state.hasPendingPurges);
  const hasStore = usePlatform().billing !== null;
  const isShortScreen = useIsShortScreen();
  const [nickname, setNickname] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const submitNickname = (): void => {
    setIsCreating(true);
    setError(null);
    createIdentity(nickname).catch((cause) => {
      setIsCreating(false);
      setError(describeFailure(cause, 'Couldn’t save your keys on this phone. Try again.'));
    });
  };

  const footer = (
    <View style={styles.footer}>
      <NameField
        label="Nickname · optional"
        placeholder="No name"
        value={nickname}
        error={error}
        onChangeText={setNickname}
      />
      <Button
        label="Get started"
        busy={isCreating}
        disabled={isNicknameTooLong(nickname)}
        onPress={submitNickname}
      />
    </View>
  );

  return (
    <Screen>
      {hasPendingPurges && (
        <Banner
          icon={CloudOff}
          message="This phone is wiped. The relay still holds your old data, until Mayfly can reach it."
        />
      )}
      <ScreenBody footer={footer}>
        <FadeIn style={styles.introduction}>
          {!isShortScreen && (
            <View style={styles.logo}>
              <Logo size={84} />
            </View>
          )}
          <Heading variant="display">mayfly</Heading>
          <Text
            color="textSecondary"
            style={[styles.tagline, isShortScreen && styles.shortTagline]}
          >
            Messages that don’t stick around.
          </Text>
          <BulletList items={hasStore ? [...PRINCIPLES, TRIAL] : PRINCIPLES} />
        </FadeIn>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.lg },
  logo: { marginTop: spacing.xl, marginBottom: spacing.md },
  tagline: { fontSize: 18, lineHeight: 24, marginTop: spacing.xs, marginBottom: spacing.xxxl },
  shortTagline: { fontSize: 16, marginBottom: spacing.lg },
  footer: { gap: spacing.xxl },
});
