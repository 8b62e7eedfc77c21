export const AVATAR_GRID_SIZE = 5;
const UNIQUE_COLUMN_COUNT = 3;

/** SVG path data on a grid of unit cells, one path per colour. */
export interface AvatarPattern {
  primaryPath: string;
  accentPath: string;
}

/** Maps each of the first 15 hexadecimal digits of `deviceId` to a cell and its mirror image. */
export function createAvatarPattern(deviceId: string): AvatarPattern {
  const pattern = { primaryPath: '', accentPath: '' };
  for (let row = 0; row < AVATAR_GRID_SIZE; row++) {
    for (let column = 0; column < AVATAR_GRID_SIZE; column++) {
      const sourceColumn = Math.min(column, AVATAR_GRID_SIZE - 1 - column);
      const digit = parseInt(deviceId.charAt(row * UNIQUE_COLUMN_COUNT + sourceColumn), 16);
      const cell = `M${column} ${row}h1v1h-1z`;
      if (digit % 3 === 1) pattern.primaryPath += cell;
      if (digit % 3 === 2) pattern.accentPath += cell;
    }
  }
  return pattern;
}
