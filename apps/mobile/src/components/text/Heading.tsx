import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

const TRAILING_MARK = /[.?!؟]$/;

interface HeadingProps extends TextProps {
  children: string;
}

/** Draws the text's trailing punctuation mark in the accent colour. */
export function Heading({ variant = 'heading', children, ...props }: HeadingProps): ReactNode {
  return (
    <Text role="heading" variant={variant} {...props}>
      {children.replace(TRAILING_MARK, '')}
      <Text variant={variant} color="textAccent">
        {TRAILING_MARK.exec(children)?.[0]}
      </Text>
    </Text>
  );
}
