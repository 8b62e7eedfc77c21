import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { DoubleTapGuard } from '../../components/controls/DoubleTapGuard';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { Avatar } from '../../components/graphics/Avatar';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { NameChoice, useNameChoice } from '../../features/names/NameChoice';
import {
  describeCodeFailure,
  describeInvitationFailure,
} from '../../features/pairing/pairingMessages';
import { PairingOfflineBanner } from '../../features/pairing/PairingOfflineBanner';
import { isInvitation } from '../../model/invitation';
import type { PairingFailure } from '../../model/pairingCode';
import { isolateBidi } from '../../model/text';
import { useLocaleKey } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { useJoin } from './useJoin';

/** Any app or page can open a link, so no request is sent to the relay until the user taps Join. */
export function JoinLinkScreen({ navigation, route }: ScreenProps<'JoinLink'>): ReactNode {
  useLocaleKey();
  const { offer, prefersNickname } = route.params;
  const [nickname, setPrefersNickname] = useNameChoice(prefersNickname);
  const { isClaiming, claimOffer } = useJoin(navigation, nickname);
  const [failure, setFailure] = useState<PairingFailure | null>(null);
  const isShortScreen = useIsShortScreen();
  const peerNickname = isInvitation(offer) ? offer.nickname : null;
  const describeFailure = isInvitation(offer) ? describeInvitationFailure : describeCodeFailure;

  const submitOffer = async (): Promise<void> => {
    setFailure(null);
    setFailure(await claimOffer(offer));
  };

  const footer = (
    <DoubleTapGuard>
      {failure !== null && <InlineMessage message={describeFailure(failure)} />}
      <Button label={t`Join`} busy={isClaiming} onPress={() => void submitOffer()} />
    </DoubleTapGuard>
  );

  return (
    <Screen>
      <AppBar title={t({ message: 'Join', context: 'Screen title' })} onBack={navigation.goBack} />
      <PairingOfflineBanner />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <View style={styles.introduction}>
          {!isShortScreen && offer.initiatorId && <Avatar deviceId={offer.initiatorId} size={72} />}
          <Heading align="center">
            {peerNickname === null
              ? t`You’re invited.`
              : t`${{ name: isolateBidi(peerNickname) }} invited you.`}
          </Heading>
          <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
            {peerNickname === null
              ? t`Join only if you trust where this came from.`
              : t`Anyone can choose that name. Join only if you trust where this came from.`}
          </Text>
        </View>
        <Text role="heading" variant="label" color="textSecondary">
          {t`How should they see you?`}
        </Text>
        <NameChoice nickname={nickname} onChange={setPrefersNickname} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xl },
  description: { maxWidth: 300 },
});
