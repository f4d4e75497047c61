import { expect, expectAccessible, test } from './support';
import { night } from './support/nights';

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
