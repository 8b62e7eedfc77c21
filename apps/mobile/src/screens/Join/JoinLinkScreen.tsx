import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Heading } from '../../components/Heading';
import { InlineMessage } from '../../components/InlineMessage';
import { NameChoice, useNameChoice } from '../../components/NameChoice';
import {
  INVITATION_FAILURE_MESSAGES,
  PAIRING_FAILURE_MESSAGES,
} from '../../components/pairingMessages';
import { PairingOfflineBanner } from '../../components/PairingOfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { isInvitation } from '../../model/invitation';
import type { PairingFailure } from '../../model/pairingCode';
import { isolateBidi } from '../../model/text';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { useJoin } from './useJoin';

/** Any app or page can open a link, so the relay hears nothing of it until the user taps Join. */
export function JoinLinkScreen({ navigation, route }: ScreenProps<'JoinLink'>): ReactNode {
  const { offer, prefersNickname } = route.params;
  const [nickname, setPrefersNickname] = useNameChoice(prefersNickname);
  const { isClaiming, claimOffer } = useJoin(navigation, nickname);
  const [failure, setFailure] = useState<PairingFailure | null>(null);
  const isShortScreen = useIsShortScreen();
  const peerNickname = isInvitation(offer) ? offer.nickname : null;
  const messages = isInvitation(offer) ? INVITATION_FAILURE_MESSAGES : PAIRING_FAILURE_MESSAGES;

  const join = async (): Promise<void> => {
    setFailure(null);
    setFailure(await claimOffer(offer));
  };

  const footer = (
    <DoubleTapGuard>
      {failure !== null && <InlineMessage message={messages[failure]} />}
      <Button label="Join" busy={isClaiming} onPress={() => void join()} />
    </DoubleTapGuard>
  );

  return (
    <Screen>
      <AppBar title="Join" onBack={navigation.goBack} />
      <PairingOfflineBanner />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <View style={styles.introduction}>
          {!isShortScreen && offer.initiatorId && <Avatar deviceId={offer.initiatorId} size={72} />}
          <Heading align="center">
            {peerNickname === null ? 'You’re invited' : `${isolateBidi(peerNickname)} invited you`}
          </Heading>
          <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
            {peerNickname === null ? '' : 'Anyone can choose that name. '}Join only if you trust
            where this came from.
          </Text>
        </View>
        <Text role="heading" variant="label" color="textSecondary">
          How should they see you?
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
