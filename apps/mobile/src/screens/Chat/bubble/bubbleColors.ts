import type { Direction } from '../../../model/message';
import type { ColorName } from '../../../theme';

export interface BubbleColors {
  fill: ColorName;
  pressedFill: ColorName;
  iconFill: ColorName;
  text: ColorName;
  secondary: ColorName;
  accent: ColorName;
  error: ColorName;
}

export const BUBBLE_COLORS: Record<Direction, BubbleColors> = {
  in: {
    fill: 'surface',
    pressedFill: 'surfacePressed',
    iconFill: 'background',
    text: 'textPrimary',
    secondary: 'textSecondary',
    accent: 'textAccent',
    error: 'textError',
  },
  out: {
    fill: 'accent',
    pressedFill: 'accentPressed',
    iconFill: 'accentPressed',
    text: 'onAccent',
    secondary: 'onAccentSecondary',
    accent: 'onAccent',
    error: 'onAccent',
  },
};

export const BUBBLE_PADDING = 14;
