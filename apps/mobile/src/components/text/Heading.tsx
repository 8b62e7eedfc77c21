import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  /** Appended in the accent colour. */
  punctuation?: '.' | '?';
}

export function Heading({
  variant = 'heading',
  punctuation = '.',
  children,
  ...props
}: HeadingProps): ReactNode {
  return (
    <Text role="heading" variant={variant} {...props}>
      {children}
      <Text variant={variant} color="textAccent">
        {punctuation}
      </Text>
    </Text>
  );
}
