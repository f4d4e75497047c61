import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { driveApp } from '@/tools/browser/app';
import { chromiumOptions, PHONE_CONTEXT } from '@/tools/browser/chromium';
import { serveApp } from '@/tools/browser/webBuild';

// Retakes the README's pictures from the web build, with the sample history on a fixed evening.

const FOLDER = join(__dirname, '../../docs/screenshots');
const EVENING = Date.parse('2026-11-19T22:45-05:00');
const SETTLE_MS = 1500;

async function main(): Promise<void> {
  const baseURL = await serveApp();
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ ...PHONE_CONTEXT, baseURL, deviceScaleFactor: 2 });
  const app = driveApp(page);

  async function take(name: string, testId: string): Promise<void> {
    await page.getByTestId(testId).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(FOLDER, `${name}.webp`), quality: 88 });
    console.log(`docs/screenshots/${name}.webp`);
  }

  await app.open({
    history: 60,
    phone: { clockAheadMs: EVENING - Date.now() },
    settings: { wakeChime: '06:45' },
  });
  await take('tonight', 'last-night');

  await page.getByRole('tab', { name: 'Insights' }).click();
  await take('insights', 'insight-alcohol');

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await take('history', 'trend');

  await page.getByTestId('night').first().click();
  await take('report', 'score');
  await page.getByRole('heading', { name: 'Timeline' }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
  await take('timeline', 'readout');

  await app.start();
  await app.feedQuiet(23);
  await app.feedSound('snoring', 10);
  await page.getByTestId('night-status').click();
  await take('sleep', 'sleep');
  await browser.close();
}

void main();
