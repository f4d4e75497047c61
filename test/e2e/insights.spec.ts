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
});

test('a remedy begun during a slow improvement is unsure, and leads to a trial', async ({
  app,
  page,
}) => {
  const nights = Array.from({ length: 24 }, (_, index) => {
    const drank = index % 4 === 1;
    const tags = [...(drank ? ['alcohol'] : []), ...(index < 12 ? ['nasalStrip'] : [])];
    return night(index + 1, 4 + 0.8 * index + (index % 3) + (drank ? 9 : 0), ...tags);
  });
  const partial = [25, 26, 27].map((day) => ({
    ...night(day, 9, 'mouthTape'),
    state: 'interrupted',
  }));
  await app.open({ path: '/insights', nights: [...nights, ...partial] });
  await expect(page.getByTestId('headline')).toContainText(
    'You snore more with Alcohol, by about 15 points.',
  );
  await expect(page.getByTestId('insight-alcohol')).toContainText('Fairly sure.');
  await expect(page.getByTestId('insight-nasalStrip')).toContainText(
    /helps.*Could be chance.*can’t be told apart from time/,
  );
  await expect(page.getByText('3 more nights with it Not counted: 3 partial nights')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Try a trial of Nasal strip' }).click();
  await page.getByRole('button', { name: 'Start trial' }).click();
  await expect(page.getByRole('alert')).toContainText('no doctor prescribed it');
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'No doctor prescribed it' }).click();
  await page.getByRole('button', { name: 'Start trial' }).click();
  await expect(page.getByTestId('running-trial')).toContainText('0 of 20 nights');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Tonight' }).click();
  await expect(page.getByTestId('trial-tonight')).toContainText(/Tonight with(out)? Nasal strip/);
});

test('one tap on the last Report ends a trial with its verdict', async ({ app, page }) => {
  await app.open();
  await app.goTo(`/night/${await app.loadSampleTrial()}`);
  await page.getByTestId('trial-check').getByRole('button', { name: 'Yes' }).click();
  await page.getByRole('button', { name: 'See the verdict' }).click();
  await expect(page.getByTestId('ended-trial')).toContainText(
    /It helps.*about \d+ points lower.*likely \d+ to \d+ points lower.*7 with, 7 without/s,
  );
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Every night' }).click();
  await expect(page.getByRole('switch', { name: 'Every night' })).toBeChecked();
  await app.start();
  await app.stop();
  expect(await app.listNights(1)).toMatchObject([{ factorIds: ['nasalStrip'] }]);
});
