import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ContactNameParts } from '../../i18n/contactName';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { NameLine } from '../text/NameLine';
import { Text } from '../text/Text';

const MAX_BAR_FONT_SCALE = 1.4;

interface AppBarProps {
  title?: string | ContactNameParts;
  subtitle?: string;
  /** Shows a chevron named "Back". */
  onBack?: () => void;
  /** Shows a cross named "Close". */
  onClose?: () => void;
  /** Precedes the title: an avatar or the logo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes `leading` and the title one button. */
  onTitlePress?: () => void;
}

export function AppBar({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  trailing,
  onTitlePress,
}: AppBarProps): ReactNode {
  const styles = useStyles();
  const { name } = useTheme();
  const titleContent = (
    <>
      {leading}
      <View style={styles.titles}>
        {title !== undefined && (
          <NameLine
            {...(typeof title === 'string' ? { name: title, suffix: null } : title)}
            role="heading"
            variant="barTitle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          />
        )}
        {subtitle !== undefined && (
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.bar, name !== 'brand' && styles.divider]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t`Back`}
          color="textAccent"
          size={26}
          onPress={onBack}
        />
      )}
      {onClose && <IconButton icon={X} label={t`Close`} size={24} onPress={onClose} />}
      {onTitlePress ? (
        <Pressable
          role="button"
          onPress={onTitlePress}
          style={({ pressed }) => [styles.titleArea, pressed && styles.pressed]}
        >
          {titleContent}
        </Pressable>
      ) : (
        <View style={styles.titleArea}>{titleContent}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  divider: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.border },
  titleArea: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, gap: 1, paddingVertical: spacing.xs, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
}));
