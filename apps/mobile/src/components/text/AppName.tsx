import type { ReactNode } from 'react';
import type { TextVariant } from '../../theme';
import { DirectionView } from '../layout/DirectionView';
import { Heading } from './Heading';

/** The logotype, which is the same in every language. */
export function AppName({ variant }: { variant?: TextVariant }): ReactNode {
  return (
    <DirectionView direction="ltr">
      {/* eslint-disable-next-line lingui/no-unlocalized-strings, no-restricted-syntax -- A name. */}
      <Heading variant={variant} script="latin">
        mayfly.
      </Heading>
    </DirectionView>
  );
}
