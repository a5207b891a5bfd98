import { PALETTES } from '../tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dim, bright] = pair.map(luminance).sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

const ANY_INK = ['ink', 'inkSoft', 'inkFaint', 'accentInk', 'warningInk', 'errorInk'];
const INKS_ON = {
  page: ANY_INK,
  card: ANY_INK,
  well: ['ink', 'inkSoft', 'inkFaint'],
  accent: ['onAccent'],
  accentWash: ['ink', 'accentInk'],
  warningWash: ['ink', 'warningInk'],
  errorWash: ['ink', 'errorInk'],
  night: ['onNight', 'needle'],
};

test.each(Object.entries(PALETTES))('the %s palette meets WCAG AA', (_, colors) => {
  const tooFaint = Object.entries(INKS_ON).flatMap(([ground, inks]) =>
    inks
      .filter((ink) => contrast(colors[ink], colors[ground]) < 4.5)
      .map((ink) => `${ink} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
  for (const shape of [colors.edge, ...Object.values(colors.tints)]) {
    expect(contrast(shape, colors.card)).toBeGreaterThanOrEqual(3);
  }
});
