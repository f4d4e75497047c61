import { expect, expectAccessible, test } from './support';

const REPORT = /\/night\/[\w-]+$/;
const clockAt = (time: string) => ({
  clockAheadMs: Date.parse(`2027-01-07T${time}-05:00`) - Date.now(),
});

test('acceptance check 3: the delay counts down, then the night is listening', async ({
  app,
  page,
}) => {
  const status = page.getByTestId('night-status');
  const nightState = async () => (await app.state()).session.night?.state;
  await app.open({ settings: { delayMin: 15 } });

  await page.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(status).toContainText(/Starts in 14:[45]\d/);
  expect(await nightState()).toBe('delaying');

  const { delayLeftSec } = (await app.state()).session.night!;
  await app.feedQuiet((delayLeftSec - 7) / 60);
  await expect(status).toContainText(/Starts in 0:0\d/);
  await expect(status).toContainText('Listening');
  expect(await nightState()).toBe('listening');

  await app.feedQuiet(0.5);
  await expect(status).toContainText('Waiting for sound');
  await app.setPhone({ inCall: true });
  await expect(status).toContainText(/Paused.*A call or another app has the microphone/);
  await app.setPhone({ inCall: false });
  await expect(status).toContainText('Listening');
});

test('a touch brightens Sleep, and only a confirmed hold ends the night', async ({ app, page }) => {
  const hold = page.getByRole('button', { name: 'Hold to stop' });
  const timerLight = page.getByRole('timer').locator('..');
  const confirmation = page.getByRole('dialog');
  await app.open();
  await app.start();

  await expect(timerLight).not.toHaveCSS('opacity', '1');
  await expectAccessible(page);
  await hold.click();
  await expect(timerLight).toHaveCSS('opacity', '1');
  await expect(confirmation).toHaveCount(0);

  await hold.press('Enter');
  await expect(confirmation).toContainText('this night won’t get one');
  await page.getByRole('button', { name: 'Keep listening', exact: true }).click();
  await expect(confirmation).toHaveCount(0);
  await app.feedQuiet(31);

  await hold.hover();
  await page.mouse.down();
  await expect(confirmation).toContainText('your report opens');
  await page.mouse.up();
  await page.getByRole('button', { name: 'End night' }).click();
  await expect(page).toHaveURL(REPORT);
  expect(await app.listNights()).toMatchObject([{ state: 'finished', score: 0 }]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('last-night')).toContainText('No snoring heard');
  await expect(page.getByRole('button', { name: 'Start Sleep' })).toBeEnabled();
});

test('going back or to the tabs does not lose the night', async ({ app, page }) => {
  const running = page.getByRole('button', { name: /Night in progress/ });
  await app.open({ path: '/sleep', settings: { wakeChime: '06:30' }, phone: clockAt('23:00') });
  await expect(page).toHaveURL('/');
  expect((await app.state()).microphoneOpen).toBe(false);

  await page.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(page).toHaveURL('/sleep');
  const { id } = (await app.state()).session.night!;
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Start Sleep' })).toBeDisabled();
  await expectAccessible(page);

  await running.click();
  await page.getByRole('button', { name: 'Go to Tonight and keep listening' }).click();
  await running.click();
  await page.getByRole('button', { name: 'Chime at 6:30 AM' }).click();
  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();
  await expect(page.getByText('Changes here apply from the next one.')).toBeVisible();
  expect(await app.state()).toMatchObject({ microphoneOpen: true, session: { night: { id } } });

  await app.sendCommand('stop');
  await expect(page).toHaveURL(`/night/${id}`);
});

test('Sleep promises no chime that cannot ring, and tags the running night', async ({
  app,
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await app.open({ settings: { wakeChime: '06:30' }, phone: clockAt('09:00') });
  await app.sendCommand('start');
  await expect(page.getByTestId('sleep')).toContainText(/No wake-up chimeNight ends at 11:0\d\sPM/);
  await app.setSettings({ wakeChime: '16:00' });
  await expect(button('Chime at 4:00 PM')).toBeVisible();
  await app.setPhone({ notifications: 'denied' });
  await expect(button('No wake-up chime')).toBeVisible();

  await button('Tag tonight').dblclick();
  await page.getByRole('checkbox', { name: 'Alcohol' }).click();
  await button('Done').click();
  await expect(button('Tag tonight Alcohol')).toBeVisible();
  await app.stop();
  expect(await app.listNights()).toMatchObject([{ factorIds: ['alcohol'] }]);
});

test('the screens follow the system surfaces, and draw nothing while locked', async ({
  app,
  page,
}) => {
  await app.open({ path: '/about' });
  await app.sendCommand('start');
  await expect(page.getByRole('timer')).toBeVisible();

  await app.setPhone({ locked: true });
  const whenLocked = await page.getByRole('timer').textContent();
  await app.feedQuiet(2);
  await app.sendCommand('stop');
  await expect.poll(async () => (await app.state()).session.phase).toBe('idle');
  expect(await page.getByRole('timer').textContent()).toBe(whenLocked);
  await app.setPhone({ locked: false });
  await expect(page).toHaveURL(REPORT);

  await app.sendCommand('start');
  await expect(page).toHaveURL('/sleep');
  await app.relaunch('/sleep');
  await expect(page).toHaveURL(REPORT);
  await expect(page.getByText('Partial night').first()).toBeVisible();
});
