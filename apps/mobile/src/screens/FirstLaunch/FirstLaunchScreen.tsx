import { t } from '@lingui/core/macro';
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
import { AppName } from '../../components/text/AppName';
import { BulletList, type Bullet } from '../../components/text/BulletList';
import { Text } from '../../components/text/Text';
import { NameField } from '../../features/names/NameField';
import { isNicknameTooLong } from '../../model/nickname';
import { useAppStore, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';

function listPrinciples(hasStore: boolean): Bullet[] {
  const principles = [
    { title: t`Nothing is registered`, description: t`No account, phone number or email.` },
    {
      title: t`This phone is your identity`,
      description: t`Your keys are made here and stay here.`,
    },
    { title: t`Read, then gone`, description: t`No archive and no backup.` },
  ];
  const trial = { title: t`Free for 7 days`, description: t`Then sending needs a subscription.` };
  return hasStore ? [...principles, trial] : principles;
}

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
      setError(describeFailure(cause, t`Couldn’t save your keys on this phone. Try again.`));
    });
  };

  const footer = (
    <View style={styles.footer}>
      <NameField
        label={t`Nickname · optional`}
        placeholder={t`No name`}
        value={nickname}
        error={error}
        onChangeText={setNickname}
      />
      <Button
        label={t`Get started`}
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
          message={t`This phone is wiped. The relay still holds your old data, until Mayfly can reach it.`}
        />
      )}
      <ScreenBody footer={footer}>
        <FadeIn style={styles.introduction}>
          {!isShortScreen && (
            <View style={styles.logo}>
              <Logo size={84} />
            </View>
          )}
          <View style={styles.appName}>
            <AppName variant="display" />
          </View>
          <Text
            color="textSecondary"
            style={[styles.tagline, isShortScreen && styles.shortTagline]}
          >
            {t`Messages that don’t stick around.`}
          </Text>
          <BulletList items={listPrinciples(hasStore)} />
        </FadeIn>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.lg },
  logo: { marginTop: spacing.xl, marginBottom: spacing.md },
  appName: { alignSelf: 'flex-start' },
  tagline: { fontSize: 18, lineHeight: 24, marginTop: spacing.xs, marginBottom: spacing.xxxl },
  shortTagline: { fontSize: 16, marginBottom: spacing.lg },
  footer: { gap: spacing.xxl },
});
