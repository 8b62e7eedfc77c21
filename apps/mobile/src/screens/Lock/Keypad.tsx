import { t } from '@lingui/core/macro';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from '../../components/graphics/Icon';
import { DirectionView } from '../../components/layout/DirectionView';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { Text } from '../../components/text/Text';
import { usePlatform } from '../../store/hooks';
import { createThemedStyles, sizes, spacing } from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface IconKey {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  disabled: boolean;
  /** Fills the corner beside 0. */
  extraKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

/** The app's own keys, because a system keyboard can learn or log what is typed. */
export function Keypad({ disabled, extraKey, onDigit, onDelete }: KeypadProps): ReactNode {
  const styles = useStyles();
  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} disabled={disabled} onPress={() => onDigit(digit)} />
  );
  return (
    <DirectionView direction="ltr" testID="keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? <Key {...extraKey} disabled={false} /> : <View style={styles.key} />}
        {renderDigit('0')}
        <Key icon={Delete} label={t`Delete digit`} disabled={disabled} onPress={onDelete} />
      </View>
    </DirectionView>
  );
}

type KeyProps = Omit<IconKey, 'icon'> & { icon?: IconComponent; disabled: boolean };

function Key({ icon, label, disabled, onPress }: KeyProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { haptics } = usePlatform();
  const handlePress = (): void => {
    haptics.play('selection');
    onPress();
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.key,
        !isShortScreen && styles.tallKey,
        !icon && styles.digitKey,
        pressed && styles.pressed,
        disabled && styles.dimmed,
      ]}
    >
      {icon ? (
        <Icon icon={icon} size={24} />
      ) : (
        <Text variant="monoLarge" maxFontSizeMultiplier={1.4} style={styles.digit}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  tallKey: { minHeight: 68 },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontSize: 26, lineHeight: 32 },
  pressed: { backgroundColor: colors.surfacePressed },
  dimmed: { opacity: 0.4 },
}));
