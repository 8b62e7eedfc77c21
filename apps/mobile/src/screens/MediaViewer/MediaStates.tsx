import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import { formatFileSize, formatPercent } from '../../i18n/format';
import type { MediaDescription } from '../../model/media';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { getFailureMessage } from '../Chat/failureMessages';
import { getKindLabel } from '../Chat/messageLabels';

interface ProgressStateProps {
  title: string;
  description?: string;
  fraction: number;
}

export function ProgressState({ title, description, fraction }: ProgressStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.graphic}
      >
        <ProgressRing fraction={fraction} size={88} strokeWidth={4} />
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Text variant="mono" maxFontSizeMultiplier={1.4}>
            {formatPercent(fraction)}
          </Text>
        </View>
      </View>
      <Text variant="barTitle" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {description}
        </Text>
      )}
    </View>
  );
}

export function FailureState(props: { error: unknown; onClose: () => void }): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      {...getFailureMessage(props.error)}
      action={{ label: t`Back to chat`, onPress: props.onClose }}
    />
  );
}

export function DocumentSummary(props: {
  file: Pick<MediaDescription, 'fileName' | 'sizeBytes'>;
}): ReactNode {
  const styles = useStyles();
  const { fileName, sizeBytes } = props.file;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.container}>
      <View style={[styles.graphic, styles.page, styles.centered]}>
        <Icon icon={FileText} size={40} color="textAccent" strokeWidth={1.2} />
      </View>
      <Text variant="barTitle" align="center" style={styles.fileName}>
        {fileName ?? getKindLabel('document')}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatFileSize(sizeBytes)}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  graphic: { marginBottom: spacing.md },
  page: {
    width: 96,
    height: 120,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  fileName: { alignSelf: 'stretch' },
}));
