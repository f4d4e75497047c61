/** Draws the app's icons and splash picture into assets/images, from the moon that the app shows. */
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '@/tools/browser/chromium';
import { MOON, MOON_STARS } from '@/theme/moon';
import { palette } from '@/theme/palette';

type Disc = { cx: number; cy: number; r: number };

const discs = (list: readonly Disc[], fill: string, opacity: number) =>
  list
    .map(
      ({ cx, cy, r }) =>
        `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}" opacity="${opacity}"/>`,
    )
    .join('');

const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

const GRADIENTS = `
  <linearGradient id="sky" x1="20%" y1="10%" x2="80%" y2="90%">
    <stop stop-color="${palette.skyIndigo}"/>
    <stop offset="0.55" stop-color="${palette.skyNavy}"/>
    <stop offset="1" stop-color="${palette.skyTeal}"/>
  </linearGradient>
  <radialGradient id="halo">
    <stop offset="0.15" stop-color="${palette.blue}" stop-opacity="0.55"/>
    <stop offset="0.6" stop-color="${palette.blue}" stop-opacity="0.22"/>
    <stop offset="1" stop-color="${palette.blue}" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="body" x1="15%" y1="10%" x2="80%" y2="100%">
    <stop offset="0.1" stop-color="${palette.moon}"/>
    <stop offset="1" stop-color="${palette.peach}"/>
  </linearGradient>`;

const SKY = '<rect width="200" height="200" fill="url(#sky)"/>';
const HALO = '<circle cx="100" cy="100" r="100" fill="url(#halo)"/>';

const LIT_MOON = [
  `<path d="${MOON.body}" fill="url(#body)"/>`,
  discs(MOON.craters, palette.moonShade, 0.2),
  discs(MOON.cheeks, palette.moonShade, 0.4),
  line(MOON.eyes + MOON.mouth, palette.skyIndigo, 3),
  `<path d="${MOON_STARS}" fill="${palette.periwinkle}"/>`,
].join('');

/** Android tints these by their alpha alone, so the face is cut out, not painted on. */
const silhouette = (face: string, faceWidth: number) => `
  <mask id="face">
    <rect width="200" height="200" fill="white"/>${line(face, 'black', faceWidth)}
  </mask>
  <path d="${MOON.body}${MOON_STARS}" fill="white" mask="url(#face)"/>`;

/** `span` is how much of the moon's 200-unit box the picture covers. */
const PICTURES = [
  { name: 'icon', pixels: 1024, span: 172, drawing: SKY + HALO + LIT_MOON },
  // A launcher may mask away all but a circle 66/108 as wide as an adaptive icon.
  { name: 'adaptive-icon', pixels: 1024, span: 270, drawing: HALO + LIT_MOON },
  {
    name: 'adaptive-icon-monochrome',
    pixels: 1024,
    span: 280,
    drawing: silhouette(MOON.eyes + MOON.mouth, 3.6),
  },
  { name: 'notification-icon', pixels: 96, span: 128, drawing: silhouette(MOON.eyes, 6) },
  { name: 'splash', pixels: 1024, span: 180, drawing: LIT_MOON },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { name, pixels, span, drawing } of PICTURES) {
    const corner = 100 - span / 2;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <svg viewBox="${corner} ${corner} ${span} ${span}" style="position: fixed; inset: 0">
        <defs>${GRADIENTS}</defs>${drawing}
      </svg>`);
    const path = join(__dirname, `../../assets/images/${name}.png`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
