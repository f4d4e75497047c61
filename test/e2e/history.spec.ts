import { expect, expectAccessible, test } from './support';

/** It scores 20 for loudness, and 20 more for each 12 minutes of snoring. */
const night = (daysAgo: number, snoreMin: number, ...factorIds: string[]) => ({
  daysAgo,
  snoreMin,
  factorIds,
  hours: 2,
  meanDb: 55,
  episodes: 1,
  clips: 0,
});

test('trends show the average and its change, and a tap opens the night', async ({ app, page }) => {
  await app.open({ path: '/history', nights: [night(1, 12), night(4, 24), night(9, 36)] });
  const trend = page.getByTestId('trend');
  const figure = page.getByTestId('trend-figure');
  const chart = trend.getByRole('slider');
  await expect(figure).toHaveText('50Average score2 nights');
  await expect(trend).toContainText('30 lower than the week before');
  await expect(page.getByTestId('night')).toHaveText([/40$/, /60$/, /80$/]);
  await expectAccessible(page);

  await chart.click();
  await expect(page.getByTestId('score')).toHaveText('60');
  await page.getByRole('checkbox', { name: 'Congestion' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('night').nth(1)).toHaveAccessibleName(/Score 60.*Congestion/);

  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(figure).toHaveText('80Average score1 night');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(figure).toHaveText('60Average score3 nights');
  await chart.press('ArrowRight');
  await chart.press('Enter');
  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
});

test('History reaches its oldest night while holding only some rows', async ({ app, page }) => {
  const recent = Array.from({ length: 99 }, (_, index) => night(index + 1, 12));
  await app.open({ path: '/history', nights: [...recent, night(100, 36)] });
  await expect(async () => {
    await page.getByTestId('nights').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId('night').last()).toHaveText(/80$/, { timeout: 100 });
  }).toPass({ intervals: [100] });
  await expect.poll(() => page.getByTestId('night').count()).toBeLessThan(70);
});

test('acceptance check 8: Alcohol gets its row with the third untagged night', async ({
  app,
  page,
}) => {
  const tagged = [24, 30, 36].map((min, index) => night(index + 1, min, 'alcohol'));
  await app.open({ path: '/insights', nights: [...tagged, night(4, 6), night(5, 12)] });
  const row = page.getByTestId('insight-alcohol');
  await expect(page.getByText('Tag at least 3 nights with and 3 without a factor.')).toBeVisible();
  await expect(page.getByText('1 more night without it')).toBeVisible();
  await expect(row).toBeHidden();

  await app.addNights([night(6, 18)]);
  await expect(row).toContainText(
    ['worse', 'With70', '3 nights', 'Without40', '3 nights', 'Difference+30'].join(''),
  );
  await expect(page.getByRole('img', { name: 'Difference in score: Alcohol +30' })).toBeVisible();
  await expect(row).toContainText(
    'Fairly sure. Nights with it likely average 7 to 53 points higher.',
  );
});

test('Insights admit doubt, and name factors that come together', async ({ app, page }) => {
  const tagged = [6, 12, 30].map((min, index) => night(index + 1, min, 'nasalStrip', 'mouthTape'));
  const untagged = [12, 18, 36].map((min, index) => night(index + 4, min));
  await app.open({ path: '/insights', nights: [...tagged, ...untagged] });
  const row = page.getByTestId('insight-nasalStrip');
  await expect(row).toContainText(/helps.*−10.*Could be chance.* 57 lower to 37 higher/);
  await expect(row).toContainText('Nearly always comes with Mouth tape (3 of 3 nights)');
  await expectAccessible(page);
});
