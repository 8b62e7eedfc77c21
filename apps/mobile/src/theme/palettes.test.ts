import { PALETTES } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ON_BACKGROUND = [
  ...['textPrimary', 'textSecondary', 'textAccent', 'textError'].flatMap((text) =>
    ['background', 'surface', 'surfacePressed'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
  ...['textPrimary', 'onOutgoingSecondary', 'textAccent', 'textError'].map((text) => [
    text,
    'outgoing',
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(PALETTES))('keeps all text legible in the %s palette', (_, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) =>
      computeContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
