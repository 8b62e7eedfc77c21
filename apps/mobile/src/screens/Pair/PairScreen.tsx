import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { OptionCard, OptionGroup } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { NicknameSheet } from '../../components/NicknameSheet';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import { isolateBidi } from '../../model/text';
import { useIsOffline, useProfileStore } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';

export function PairScreen({ navigation }: ScreenProps<'Pair'>): ReactNode {
  const savedNickname = useProfileStore((state) => state.nickname);
  const isOffline = useIsOffline();
  const [prefersNickname, setPrefersNickname] = useState(true);
  const [isEditingNickname, setIsEditingNickname] = useState(false);
  const nickname = prefersNickname ? savedNickname : null;

  const chooseNickname = (): void => {
    setPrefersNickname(true);
    setIsEditingNickname(savedNickname === null);
  };

  const footer = (
    <>
      <Button
        variant="outlined"
        icon={ScanLine}
        label="Enter code"
        onPress={() => navigation.navigate('Join', { nickname })}
      />
      <Button
        icon={QrCode}
        label="Create code"
        onPress={() => navigation.navigate('ShowCode', { nickname })}
      />
    </>
  );

  return (
    <Screen>
      <AppBar title="Pair" onBack={navigation.goBack} />
      {isOffline && <Banner icon={WifiOff} message="Offline — pairing needs a connection" />}
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <Heading punctuation="?">How should they see you</Heading>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          You choose again for every new connection.
        </Text>
        <OptionGroup label="How they see you">
          <OptionCard
            icon={UserRound}
            title="With nickname"
            description={
              savedNickname === null
                ? 'Choose a nickname first'
                : `They see “${isolateBidi(savedNickname)}”`
            }
            isSelected={nickname !== null}
            onPress={chooseNickname}
          />
          <OptionCard
            icon={VenetianMask}
            title="Without name"
            description="A new identity that shares no name or key with your other chats."
            isSelected={nickname === null}
            onPress={() => setPrefersNickname(false)}
          />
        </OptionGroup>
      </ScreenBody>
      {isEditingNickname && <NicknameSheet onClose={() => setIsEditingNickname(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  description: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
