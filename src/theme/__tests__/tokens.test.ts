import { themes, tones } from '../tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['text', 'label', 'muted', 'primary', 'danger', 'warning', 'success'].flatMap(foreground =>
    ['background', 'page', 'card', 'surface', 'raised', 'primaryTint'].map(background => ({
      foreground,
      background,
    })),
  ),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primaryFill' },
  { foreground: 'onPrimary', background: 'dangerFill' },
];

test.each(Object.values(themes))('text has AA contrast in the $colorScheme theme', ({ colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
