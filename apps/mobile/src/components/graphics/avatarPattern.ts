import { AVATAR_COLORS } from '../../theme/palettes';

export const AVATAR_GRID_SIZE = 5;
const UNIQUE_COLUMN_COUNT = 3;
const CELL_DIGIT_COUNT = AVATAR_GRID_SIZE * UNIQUE_COLUMN_COUNT;
const HUE_DIGIT_COUNT = 4;

/** A hue, and SVG path data on a grid of unit cells for each of its two strengths. */
export interface AvatarPattern {
  hue: string;
  strongPath: string;
  weakPath: string;
}

/**
 * Maps each of the first 15 hexadecimal digits of `deviceId` to a cell and its mirror image, and
 * the next 4 to the hue. All are part of the device fingerprint.
 */
export function createAvatarPattern(deviceId: string): AvatarPattern {
  const { hues } = AVATAR_COLORS;
  const hueDigits = deviceId.slice(CELL_DIGIT_COUNT, CELL_DIGIT_COUNT + HUE_DIGIT_COUNT);
  const hue = hues[parseInt(hueDigits, 16) % hues.length] ?? hues[0];
  const pattern = { hue, strongPath: '', weakPath: '' };
  for (let row = 0; row < AVATAR_GRID_SIZE; row++) {
    for (let column = 0; column < AVATAR_GRID_SIZE; column++) {
      const sourceColumn = Math.min(column, AVATAR_GRID_SIZE - 1 - column);
      const digit = parseInt(deviceId.charAt(row * UNIQUE_COLUMN_COUNT + sourceColumn), 16);
      const cellPath = `M${column} ${row}h1v1h-1z`;
      if (digit % 3 === 1) pattern.strongPath += cellPath;
      if (digit % 3 === 2) pattern.weakPath += cellPath;
    }
  }
  return pattern;
}
