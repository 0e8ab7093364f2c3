import { palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['accent', 'success', 'caution', 'danger'];
const PAIRS = [
  ...['text', 'secondary', ...TONES].flatMap((ink) => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Soft`],
    ['text', `${tone}Soft`],
  ]),
  ['text', 'fill'],
  ['secondary', 'fill'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

test.each(['light', 'dark'])('text has a contrast of at least 4.5 in the %s', (scheme) => {
  const colors = palettes[scheme];
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
