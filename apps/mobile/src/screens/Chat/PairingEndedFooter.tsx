import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { Button } from '../../components/controls/Button';
import { useCopyText } from '../../components/feedback/useCopyText';
import { Text } from '../../components/text/Text';
import { useComposerStore } from '../../store/conversation/context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useChat } from './chatContext';
import { ComposerBar } from './composer/ComposerBar';

/** The footer does not scroll, and it must leave space for the messages. */
const MAX_FOOTER_FONT_SCALE = 1.4;

/** Replaces the composer once the relay has reported that the pairing no longer exists. */
export function PairingEndedFooter(): ReactNode {
  const styles = useStyles();
  const { openSheet } = useChat();
  const draft = useComposerStore((state) => state.draft);
  const copyText = useCopyText();
  const title = t`This connection has ended`;
  useAnnouncement(title);
  return (
    <>
      {draft.trim() !== '' && (
        <ComposerBar
          isError
          title={t`Your draft wasn’t sent`}
          actionLabel={t`Copy it`}
          onAction={() => copyText(draft)}
        />
      )}
      <View style={styles.footer}>
        <Text variant="barTitle" align="center" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
        >
          {t`Your messages no longer reach them. To talk again, you pair again.`}
        </Text>
        <Button
          variant="outlined"
          label={t`Remove contact`}
          style={styles.button}
          onPress={() => openSheet({ type: 'removeContact' })}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
  button: { marginTop: spacing.md },
}));
