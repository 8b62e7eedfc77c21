import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonCard } from '../../components/controls/Card';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Text } from '../../components/text/Text';
import { Scanner } from '../../features/scanner/Scanner';
import { spellCharacters } from '../../i18n/spellCharacters';
import { formatCode } from '../../model/pairingCode';
import { isolateBidi } from '../../model/text';
import { useLocaleKey } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { CodeInput } from './CodeInput';
import { useJoinForm } from './useJoinForm';

/** A pasted table of numbers could otherwise yield thousands. */
const MAX_CHOICE_COUNT = 20;

export function JoinScreen(props: ScreenProps<'Join'>): ReactNode {
  useLocaleKey();
  const form = useJoinForm(props);
  // Android decodes frames on the JavaScript thread, which would delay each keystroke.
  const [isTyping, setIsTyping] = useState(false);
  const isFocused = useIsFocused();
  return (
    <Screen>
      <AppBar title={t`Enter code`} onBack={props.navigation.goBack} />
      <ScreenBody
        contentStyle={styles.content}
        footer={<Button label={t`Join`} busy={form.isClaiming} onPress={form.submitCode} />}
      >
        <Scanner
          error={form.scanError}
          cameraOffMessage={t`Camera off — type the code`}
          isHidden={isTyping || !isFocused}
          onScan={form.handleScan}
          style={styles.scanner}
        />
        <View style={styles.form}>
          <Text variant="label" color="textSecondary">
            {isTyping ? t`Type the code` : t`Or type the code`}
          </Text>
          <CodeInput
            code={form.code}
            isInvalid={form.notice !== null && form.notice.tone !== 'hint'}
            isFocused={isTyping}
            onFocusChange={setIsTyping}
            onChange={form.changeText}
            onSubmit={form.submitCode}
          />
          {form.notice && <InlineMessage {...form.notice} />}
          {!form.notice && form.codeChoices.length === 0 && (
            <Text variant="caption" color="textSecondary">
              {t`You can also paste an invitation, or their whole message.`}
            </Text>
          )}
          {form.codeChoices.length > 0 && (
            <InlineMessage tone="hint" message={t`That text has several codes. Which one is it?`} />
          )}
          {form.codeChoices.slice(0, MAX_CHOICE_COUNT).map((code) => (
            <ButtonCard
              key={code}
              title={isolateBidi(formatCode(code))}
              accessibilityHint={spellCharacters(code)}
              onPress={() => form.chooseCode(code)}
            />
          ))}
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
