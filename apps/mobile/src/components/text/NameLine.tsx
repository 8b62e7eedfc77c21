import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContactNameParts } from '../../i18n/contactName';
import { Text, type TextProps } from './Text';

type NameLineProps = ContactNameParts &
  Pick<TextProps, 'variant' | 'color' | 'role' | 'maxFontSizeMultiplier'>;

/** A name on one line. Only `name` is truncated, since `suffix` tells contacts apart. */
export function NameLine({ name, suffix, role, ...textProps }: NameLineProps): ReactNode {
  return (
    <View accessible={role !== undefined} role={role} style={styles.line}>
      <Text {...textProps} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {suffix !== null && (
        <>
          <Text {...textProps} style={styles.separator}>
            {' · '}
          </Text>
          <Text {...textProps} style={styles.suffix}>
            {suffix}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  name: { flexShrink: 1, overflow: 'hidden' },
  separator: { flexShrink: 0 },
  // A suffix of more than four characters wraps if it must.
  suffix: { flexShrink: 0, maxWidth: '80%' },
});
