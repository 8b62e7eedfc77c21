import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { Scanner } from '../../components/Scanner';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { CodeInput } from './CodeInput';
import { useJoinForm } from './useJoinForm';

export function JoinScreen(props: ScreenProps<'Join'>): ReactNode {
  const form = useJoinForm(props);
  // Android decodes frames on the JavaScript thread, which would delay each keystroke.
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Screen>
      <AppBar title="Enter code" onBack={props.navigation.goBack} />
      <ScreenBody
        contentStyle={styles.content}
        footer={<Button label="Join" busy={form.isClaiming} onPress={form.submitCode} />}
      >
        <Scanner
          error={form.scanError}
          cameraOffMessage="Camera off — type the code"
          isHidden={isTyping}
          onScan={form.handleScan}
          style={styles.scanner}
        />
        <View style={styles.form}>
          <Text variant="label" color="textSecondary">
            {isTyping ? 'Type the code' : 'Or type the code'}
          </Text>
          <CodeInput
            code={form.code}
            isInvalid={form.notice !== null && form.notice.tone !== 'hint'}
            isFocused={isTyping}
            onFocusChange={setIsTyping}
            onChange={form.changeCode}
            onSubmit={form.submitCode}
          />
          {form.notice && <InlineMessage {...form.notice} />}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, gap: spacing.xl },
  scanner: { flexGrow: 1, maxHeight: 320 },
  // Reserves space for the notice, so that the scanner keeps its size when one appears.
  form: { minHeight: 132, gap: spacing.md },
});
