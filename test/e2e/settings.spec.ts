import { expect, expectAccessible, test } from './support';

test('acceptance check 12: a factor named "alcohol" is rejected as a duplicate', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings' });
  await page.getByRole('button', { name: 'Manage factors' }).click();
  await page.getByRole('button', { name: 'Add factor' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('alcohol');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('A factor with this name already exists.');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(6);
});

test('factors are added, renamed, reordered and hidden for good', async ({ app, page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await app.open({ path: '/factors' });

  await button('Add factor').click();
  await nameField.fill('  Late   coffee ');
  await page.getByRole('radio', { name: 'Coffee' }).click();
  await page.keyboard.press('Escape');
  await button('Keep editing').click();
  await button('Save').click();
  await button('Edit Alcohol').click();
  await nameField.fill('Wine');
  await nameField.press('Enter');
  await button('Hide Congestion').click();
  await button('Reorder').click();
  await button('Move Late coffee up').click();
  await expect(button('Move Mouth tape down')).toBeDisabled();
  await expectAccessible(page);

  await app.relaunch('/factors');
  await expect(page.getByRole('button', { name: /^Edit / })).toContainText([
    'Wine',
    'Late meal',
    'CongestionHidden',
    'Back sleeping',
    'Nasal strip',
    'Late coffee',
    'Mouth tape',
  ]);
  await button('Edit Late coffee').click();
  await expect(page.getByRole('radio', { name: 'Coffee' })).toBeChecked();
});

test('settings outlast a relaunch', async ({ app, page }) => {
  const radio = (name: string) => page.getByRole('radio', { name, exact: true });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ path: '/settings' });
  await radio('30 min').click();
  await radio('High').click();
  await radio('7 days').click();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Wake-up chime' }).click();
  await page.getByRole('textbox', { name: 'Hour' }).fill('16');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a time from 1:00 to 12:59.');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox', { name: 'Hour' }).fill('١٢');
  await page.getByRole('button', { name: 'Five minutes earlier' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Wake-up chime' })).toContainText('11:55 PM');
  await page.getByRole('switch', { name: 'Chimes' }).click();
  await radio('한국어').click();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();

  await app.relaunch('/settings');
  for (const name of ['30분', '높음', '7일', '한국어']) await expect(radio(name)).toBeChecked();
  await expect(page.getByRole('switch', { name: '알림음' })).not.toBeChecked();
  expect((await app.state()).settings.wakeChime).toBe('23:55');
});

test('the chimes toggle shows "Notifications off" until they are allowed', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings', phone: { notifications: 'denied' } });
  const chimes = page.getByRole('switch', { name: 'Chimes' });
  await expect(chimes).toContainText('Notifications off');
  await expect(chimes).not.toBeChecked();

  page.once('dialog', (systemSettings) => systemSettings.accept());
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(chimes).toBeChecked();
  await expect(chimes).not.toContainText('Notifications off');
});

test('a shorter Keep clips and Delete all data each ask before deleting', async ({ app, page }) => {
  const nights = [1, 10].map((daysAgo) => ({ daysAgo, clips: 2 }));
  const ids = await app.open({ path: '/settings', nights });
  const clipCounts = () => Promise.all(ids.map(async (id) => (await app.clipFiles(id)).length));
  await expect(page.getByText(/^Clips use \d/)).toBeVisible();

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('Clips from 1 night will be permanently deleted')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('radio', { name: 'Forever' })).toBeChecked();
  expect(await clipCounts()).toEqual([2, 2]);
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Delete clips' }).click();
  await expect.poll(clipCounts).toEqual([2, 0]);

  await page.getByRole('button', { name: 'Delete all data' }).click();
  expect(await app.listNights()).toHaveLength(2);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data was deleted.')).toBeVisible();
  await expect(page.getByText('No clips are stored.')).toBeVisible();
  expect([await app.listNights(), await clipCounts()]).toEqual([[], [0, 0]]);
});

test('About gives the disclaimer, version and credits, and leads to Privacy', async ({
  app,
  page,
}) => {
  await app.open({ path: '/about' });
  for (const text of [/including sleep apnea/, /^Version \d/, /Piczak/, /Model-translated/]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText('Nothing leaves your phone.')).toBeVisible();
  await expectAccessible(page);
});
