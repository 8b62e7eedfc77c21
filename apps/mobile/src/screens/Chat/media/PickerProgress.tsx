import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../../components/feedback/Spinner';
import { createThemedStyles } from '../../../theme';

/** Behind the system's picker, and in front while it copies a large file. */
export function PickerProgress(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Spinner label={t`Loading the file`} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
