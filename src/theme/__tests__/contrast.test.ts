import { BRAND, PALETTES } from '../colors';

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsOf({ page, card, text, tint, ...colors }) {
  const onPlain = ['muted', 'accent', 'success', 'warning', 'danger'].flatMap((tone) =>
    [page, card, tint[tone]].map((ground) => [colors[tone], ground]),
  );
  // A banner of any tone holds plain text and an amber link.
  const inBanners = Object.values(tint).flatMap((ground) => [
    [text, ground],
    [colors.accent, ground],
  ]);
  return [[text, page], [text, card], ...onPlain, ...inBanners];
}

const brandPairs = [
  [BRAND.onAmber, BRAND.amber],
  [BRAND.plateDigits, BRAND.plate],
  [BRAND.platePlaceholder, BRAND.plate],
  ...BRAND.heroGradient.map((ground) => [BRAND.onHero, ground]),
];

test.each([
  ['dark', pairsOf(PALETTES.dark)],
  ['light', pairsOf(PALETTES.light)],
  ['brand', brandPairs],
])('all %s text has a contrast of 4.5 : 1', (_, pairs) => {
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
