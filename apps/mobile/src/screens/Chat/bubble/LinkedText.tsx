import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components/text/Text';
import { splitLinks } from '../../../model/links';
import type { ColorName } from '../../../theme';

interface LinkedTextProps extends Pick<TextProps, 'variant' | 'color'> {
  text: string;
  linkColor: ColorName;
  onLinkPress: (url: string) => void;
}

export function LinkedText({ text, variant, color, ...props }: LinkedTextProps): ReactNode {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Text variant={variant} color={color}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            variant={variant}
            color={props.linkColor}
            style={styles.link}
            onPress={() => props.onLinkPress(url)}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
