import { expect, expectAccessible, test } from './support';

const SCORES_80 = { daysAgo: 1, hours: 2, snoreMin: 36, meanDb: 55 };

test('Tonight shows the latest score, with Start in reach on a small phone', async ({
  app,
  page,
}) => {
  const card = page.getByTestId('last-night');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({
    nights: [{ daysAgo: 1, hours: 0.25, snoreMin: 2 }],
    settings: { delayMin: 30, sensitivity: 'high' },
  });
  await expect(card).toContainText('Too short');
  await expect(page.getByRole('button', { name: '30 min delay High sensitivity' })).toBeVisible();

  const [id] = await app.addNights([{ ...SCORES_80, daysAgo: 5 }]);
  await expect(card).toContainText('Latest night');
  await expect(card.getByText('80', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Start Sleep' })).toBeInViewport({ ratio: 1 });
  await expect(card.getByRole('img')).toBeVisible();
  await expectAccessible(page);

  await card.getByRole('button').click();
  await expect(page).toHaveURL(`/night/${id}`);

  await app.goTo('/no/such/screen');
  await expect(page.getByText('Nothing here but stars')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Tonight' }).click();
  await expect(card).toBeVisible();
});

test('factors tagged before bed, or repeated with one tap, go to the next night', async ({
  app,
  page,
}) => {
  const tagTonight = page.getByRole('button', { name: /Tag tonight/ });
  await app.open({ nights: [{ ...SCORES_80, daysAgo: 2, factorIds: ['alcohol', 'congestion'] }] });

  await page.getByRole('button', { name: 'Repeat last night’s factors' }).click();
  await expect(tagTonight).toHaveAccessibleName('Tag tonight Alcohol, Congestion');
  await tagTonight.click();
  await page.getByRole('checkbox', { name: 'Congestion' }).click();
  await page.getByRole('checkbox', { name: 'Mouth tape' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect
    .poll(async () => (await app.state()).settings.plannedTags?.on)
    .toEqual(['alcohol', 'mouthTape']);

  await app.relaunch();
  await expect(tagTonight).toContainText('Alcohol, Mouth tape');
  await app.start();
  await app.feedQuiet(31);
  await app.stop();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Alcohol/, /Mouth tape/]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(tagTonight).toContainText('Last: Alcohol, Mouth tape');
});

test('Start warns gently of a low battery and full storage, and no warning goes stale', async ({
  app,
  page,
}) => {
  const start = page.getByRole('button', { name: 'Start Sleep' });
  const battery = { level: 0.1, charging: false };
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({
    nights: [SCORES_80],
    phone: { battery, freeBytes: 5e6, batteryOptimised: true },
  });
  for (const text of [
    'Battery is low',
    'Storage is low',
    'Power saving',
    'Tag tonight',
    'Start Sleep',
  ]) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('last-night').getByText('80', { exact: true })).toBeInViewport();

  await start.click();
  await expect(page.getByRole('dialog')).toContainText('Battery is low');
  await expect(page.getByRole('dialog')).toContainText('Storage is nearly full');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Not yet' }).click();
  expect((await app.state()).microphoneOpen).toBe(false);

  await page.getByRole('tab', { name: 'History' }).click();
  await app.setPhone({ inCall: true });
  await app.sendCommand('start');
  await expect(page.getByRole('alert')).toContainText('The microphone is busy');

  await app.setPhone({ inCall: false, locked: true });
  await app.setPhone({ locked: false });
  await expect(page.getByRole('alert')).toHaveCount(0);

  await start.click();
  await page.getByRole('button', { name: 'Start anyway' }).click();
  await expect(page.getByTestId('sleep')).toContainText('Battery is low. Plug in your phone.');
  await app.setPhone({ battery: { level: 0.1, charging: true } });
  await expect(page.getByTestId('sleep')).not.toContainText('Battery is low');
});

test('a question that a Start by voice left open is gone in the morning', async ({ app, page }) => {
  await app.open({ phone: { battery: { level: 0.1, charging: false } } });
  await page.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(page.getByRole('dialog')).toContainText('Battery is low');
  await app.sendCommand('start');
  await expect(page).toHaveURL('/sleep');

  await app.setPhone({ battery: { level: 0.8, charging: false } });
  await app.stop();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('last-night')).toBeVisible();
  await expect(page.getByText('Battery is low')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the battery tip leaves once it is followed, or dismissed for good', async ({ app, page }) => {
  const tip = page.getByRole('button', { name: 'Open battery settings' });
  await app.open({ phone: { batteryOptimised: true } });

  page.once('dialog', (phoneSettings) => phoneSettings.accept());
  await tip.click();
  await expect(tip).toHaveCount(0);

  await app.setPhone({ batteryOptimised: true });
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(tip).toHaveCount(0);
  await expect.poll(async () => (await app.state()).settings.batteryTipDismissed).toBe(true);
});

test('the first scored night points once to the shortcuts', async ({ app, page }) => {
  const tip = page.getByRole('button', { name: /add a widget/ });
  await app.open({ nights: [{ daysAgo: 2, hours: 0.25, snoreMin: 2 }] });
  await expect(page.getByTestId('last-night')).toBeVisible();
  await expect(tip).toHaveCount(0);

  await app.addNights([SCORES_80]);
  await tip.click();
  await expect(page.getByText('Good night Hushmoon')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('last-night')).toBeVisible();
  await expect(tip).toHaveCount(0);
});
