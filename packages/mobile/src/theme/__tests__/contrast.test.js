import { darkColors, lightColors } from '../theme';

const TONES = ['accent', 'success', 'warning', 'danger'];
const HERO_INKS = ['onHero', 'onHeroMuted', 'onHeroSuccess', 'onHeroWarning'];

const PAIRS = [
  ...['text', 'muted', ...TONES].flatMap(ink => [
    [ink, 'ground'],
    [ink, 'card'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Soft`],
    ['text', `${tone}Soft`],
  ]),
  ...HERO_INKS.map(ink => [ink, 'heroTo']),
  ['muted', 'fill'],
  ['onAccent', 'accent'],
];

/** As WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...hexes) {
  const [darker, lighter] = hexes.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text has a contrast of 4.5 in %s mode', (_mode, colors) => {
  const tooFaint = PAIRS.filter(
    ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5
  );

  expect(tooFaint).toEqual([]);
});
