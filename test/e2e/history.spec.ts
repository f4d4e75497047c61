import { expect, expectAccessible, test } from './support';
import { night } from './support/nights';

test('trends show the average and its change, and a tap opens the night', async ({ app, page }) => {
  await app.open({ path: '/history', nights: [night(2, 12), night(5, 24), night(10, 36)] });
  const trend = page.getByTestId('trend');
  const figure = page.getByTestId('trend-figure');
  const chart = trend.getByRole('slider');
  await expect(figure).toHaveText('50Average score2 nights');
  await expect(trend).toContainText('30 lower than the week before');
  await expect(page.getByTestId('night')).toHaveText([/40$/, /60$/]);
  await expectAccessible(page);

  await chart.click();
  await expect(page.getByTestId('score')).toHaveText('60');
  await page.getByRole('checkbox', { name: 'Congestion' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('night').nth(1)).toHaveAccessibleName(/Score 60.*Congestion/);

  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(figure).toHaveText('80Average score1 night');
  await expect(page.getByTestId('night')).toHaveText([/80$/]);
  await page.getByRole('button', { name: 'Next week' }).click();
  await app.addNights([night(1, 24)]);
  await expect(figure).toHaveText('53Average score3 nights');
  await page.getByRole('radio', { name: 'Minutes' }).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(figure).toHaveText('24Minutes of snoring a night4 nights');
  await chart.press('ArrowRight');
  await chart.press('Enter');
  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
});

test('History reaches its oldest night while holding only some rows', async ({ app, page }) => {
  const recent = Array.from({ length: 99 }, (_, index) => night(index + 1, 12));
  await app.open({ path: '/history', nights: [...recent, night(100, 36)] });
  await page.getByRole('button', { name: 'Show earlier nights' }).click();
  await expect(async () => {
    await page.getByTestId('nights').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId('night').last()).toHaveText(/80$/, { timeout: 100 });
  }).toPass({ intervals: [100] });
  await expect.poll(() => page.getByTestId('night').count()).toBeLessThan(70);
});

test('search finds nights in any period, by note and by factor', async ({ app, page }) => {
  const nights = [
    night(1, 12, 'alcohol'),
    { ...night(40, 24), note: 'New pillow' },
    night(80, 36, 'alcohol'),
  ];
  await app.open({ path: '/history', nights });
  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByLabel('Search notes').fill('PILLOW');
  await expect(page.getByTestId('night')).toHaveText([/New pillow60$/]);
  await page.getByRole('checkbox', { name: 'Alcohol' }).click();
  await expect(page.getByText('No night matches')).toBeVisible();
  await page.getByLabel('Search notes').clear();
  await expect(page.getByTestId('night')).toHaveText([/40$/, /80$/]);
  await expectAccessible(page);
});
