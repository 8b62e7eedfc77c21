import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { describeFailure } from '../../components/feedback/describeFailure';
import { Logo } from '../../components/graphics/Logo';
import { AppBar } from '../../components/layout/AppBar';
import { DirectionView } from '../../components/layout/DirectionView';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { formatNumber } from '../../i18n/format';
import { PASSCODE_LENGTH } from '../../model/appLock';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Keypad, type IconKey } from './Keypad';

export interface PasscodeEntryProps {
  title: string;
  /** Shown while there is no `error`. */
  description?: string;
  error: string | null;
  /** Shown before `error`, and not announced, because it changes every second. */
  countdown?: string;
  disabled?: boolean;
  extraKey?: IconKey;
  /** Below the keypad. */
  footer?: ReactNode;
  onBack?: () => void;
  /** Resolves to whether the entry is done. If it is not, the digits are cleared for another. */
  onSubmit: (passcode: string) => Promise<boolean>;
}

function describeProgress(digitCount: number): string {
  const enteredCount = formatNumber(digitCount);
  const totalCount = formatNumber(PASSCODE_LENGTH);
  return t`${enteredCount} of ${totalCount} digits entered`;
}

export function PasscodeEntry(props: PasscodeEntryProps): ReactNode {
  const { title, description, countdown, disabled = false, extraKey, footer, onBack } = props;
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // Two taps can arrive before a render, and the digits need not be in React's state.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const error = failure ?? props.error;
  useAnnouncement(error);
  const isIncomplete = digitCount > 0 && digitCount < PASSCODE_LENGTH;
  useAnnouncement(isIncomplete ? describeProgress(digitCount) : null);

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function editDigits(edit: (digits: string) => string): Promise<void> {
    if (digitsRef.current.length === PASSCODE_LENGTH) return;
    setDigits(edit(digitsRef.current));
    if (digitsRef.current.length < PASSCODE_LENGTH) return;
    setFailure(null);
    const isDone = await props.onSubmit(digitsRef.current).catch((cause) => {
      setFailure(describeFailure(cause, t`That didn’t work. Try again.`));
      return false;
    });
    if (!isDone) setDigits('');
  }

  const keypad = (
    <>
      <Keypad
        disabled={disabled}
        extraKey={extraKey}
        onDigit={(digit) => void editDigits((digits) => digits + digit)}
        onDelete={() => void editDigits((digits) => digits.slice(0, -1))}
      />
      {footer}
    </>
  );

  return (
    <Screen>
      {(onBack || !isShortScreen) && <AppBar onBack={onBack} />}
      <ScreenBody
        contentStyle={[styles.content, isShortScreen && styles.shortContent]}
        footer={keypad}
      >
        {!isShortScreen && <Logo size={56} />}
        <Heading align="center" variant={isShortScreen ? 'title' : 'heading'}>
          {title}
        </Heading>
        <DirectionView
          direction="ltr"
          accessible
          role="img"
          aria-label={describeProgress(digitCount)}
          style={styles.marks}
        >
          {Array.from({ length: PASSCODE_LENGTH }, (_value, index) => (
            <View key={index} style={[styles.mark, index < digitCount && styles.filledMark]} />
          ))}
        </DirectionView>
        <Text
          variant="caption"
          align="center"
          color={error || countdown ? 'textError' : 'textSecondary'}
        >
          {[countdown, error ?? description].filter(Boolean).join(' ')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: 'center', gap: spacing.xl },
  shortContent: { justifyContent: 'center', gap: spacing.sm, paddingBottom: 0 },
  marks: { flexDirection: 'row', gap: 14, paddingVertical: spacing.md },
  mark: { width: 14, height: 14, borderWidth: sizes.hairline, borderColor: colors.textSecondary },
  filledMark: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
