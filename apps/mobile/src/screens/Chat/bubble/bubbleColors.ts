import type { Direction } from '../../../model/message';
import type { ColorName } from '../../../theme';

export interface BubbleColors {
  fill: ColorName;
  text: ColorName;
  secondary: ColorName;
  accent: ColorName;
  error: ColorName;
}

export const BUBBLE_COLORS: Record<Direction, BubbleColors> = {
  in: {
    fill: 'surface',
    text: 'textPrimary',
    secondary: 'textSecondary',
    accent: 'textAccent',
    error: 'textError',
  },
  out: {
    fill: 'outgoing',
    text: 'textPrimary',
    secondary: 'onOutgoingSecondary',
    accent: 'textAccent',
    error: 'textError',
  },
};

export const BUBBLE_PADDING = 12;
export const CARD_PADDING = 10;
