import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../../../components/FadeIn';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import type { Quote } from '../../../model/message';
import { sizes, spacing } from '../../../theme';
import { QuoteBlock } from '../bubble/QuoteBlock';

export function ReplyBar(props: { quote: Quote | null; onCancel: () => void }): ReactNode {
  return (
    <FadeIn style={styles.bar}>
      <View style={styles.icon}>
        <Icon icon={Reply} size={20} color="textAccent" label="Replying to" />
      </View>
      <View style={styles.quote}>
        <QuoteBlock quote={props.quote} lineColor="textAccent" textColor="textSecondary" />
      </View>
      <IconButton
        icon={X}
        label="Cancel reply"
        size={20}
        color="textSecondary"
        onPress={props.onCancel}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  icon: { width: sizes.touchTarget, alignItems: 'center' },
  quote: { flex: 1, paddingHorizontal: spacing.xs },
});
