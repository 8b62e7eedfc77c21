import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { Icon } from '../../components/graphics/Icon';
import { joinPhrases } from '../../i18n/format';
import { createThemedStyles, sizes } from '../../theme';

interface CheckboxRowProps {
  title: string;
  description: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...texts }: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  const mark = (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />}
    </View>
  );
  return (
    <Pressable
      role="checkbox"
      aria-label={joinPhrases([texts.title, texts.description])}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {/* TalkBack would otherwise focus the row's text apart from its checkbox. */}
      <View aria-hidden>
        <ListRow {...texts} trailing={mark} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
  checkedMark: { backgroundColor: colors.accent, borderColor: colors.accent },
  pressed: { backgroundColor: colors.surface },
}));
