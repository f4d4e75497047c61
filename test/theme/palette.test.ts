import { palette, scoreBand, type ColorName } from '@/theme/palette';

function channelsOf(name: ColorName) {
  const color = palette[name];
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g)!.map(Number);
  return [...color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16)), 1];
}

/** The luminance of colours painted one over another, the first at the bottom. */
function luminanceOf(layers: ColorName[]) {
  const [red, green, blue] = layers
    .map(channelsOf)
    .reduce((under, over) => under.map((value, at) => value + (over[at] - value) * over[3]))
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: ColorName, fills: ColorName[]) {
  const shades = [luminanceOf([ink]), luminanceOf(fills)];
  return (Math.max(...shades) + 0.05) / (Math.min(...shades) + 0.05);
}

const GROUNDS: ColorName[] = ['skyIndigo', 'skyNavy', 'skyTeal', 'raised'];

// axe cannot judge text over a gradient, so the pairs that the kit uses are worked out here.
test.each<[ColorName, ColorName[]]>([
  ['textMuted', ['glass']],
  ['textMuted', ['blueTint']],
  ['textMuted', ['glass', 'well']],
  ['textSoft', ['glass', 'glassSelected']],
  ['periwinkle', ['glass', 'glass']],
  ['periwinkle', ['glass', 'blueTint']],
  ['peach', ['glass', 'peachTint']],
  ['lightText', ['glass', 'lightTint']],
  ['moderateText', ['glass', 'moderateTint']],
  ['heavyText', ['glass', 'heavyTint']],
  ['text', ['blueFill']],
  ['ground', ['blueBright']],
  ['ground', ['peach']],
])('%s on %j meets WCAG AA over every ground', (ink, fills) => {
  const least = Math.min(...GROUNDS.map((ground) => contrast(ink, [ground, ...fills])));
  expect(least).toBeGreaterThanOrEqual(4.5);
});

test('a score is moderate from 30 and heavy from 60', () => {
  expect([29, 30, 59, 60].map(scoreBand)).toEqual(['light', 'moderate', 'moderate', 'heavy']);
});
