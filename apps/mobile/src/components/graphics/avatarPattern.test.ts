import { AVATAR_COLORS } from '../../theme/palettes';
import { createAvatarPattern } from './avatarPattern';

it('takes every hue from the digits that follow the cells', () => {
  const hues = [0, 1, 2, 3, 4, 5].map(
    (digit) => createAvatarPattern(`${'0'.repeat(18)}${digit}0`).hue,
  );

  expect(hues).toEqual(AVATAR_COLORS.hues);
});

it('mirrors each cell', () => {
  expect(createAvatarPattern('12'.padEnd(20, '0'))).toMatchObject({
    strongPath: 'M0 0h1v1h-1zM4 0h1v1h-1z',
    weakPath: 'M1 0h1v1h-1zM3 0h1v1h-1z',
  });
});
