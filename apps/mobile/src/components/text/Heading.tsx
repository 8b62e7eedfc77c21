import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

const TRAILING_MARK = /[.?!؟]$/;

interface HeadingProps extends TextProps {
  /** Ignored. */
  punctuation?: '.' | '?';
}

/** Draws the text's trailing punctuation mark in the accent colour. */
export function Heading({ variant = 'heading', children, ...props }: HeadingProps): ReactNode {
  const mark = typeof children === 'string' && TRAILING_MARK.exec(children)?.[0];
  return (
    <Text role="heading" variant={variant} {...props}>
      {mark ? children.slice(0, -1) : children}
      <Text variant={variant} color="textAccent">
        {mark}
      </Text>
    </Text>
  );
}
