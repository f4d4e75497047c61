import { expect, expectAccessible, test } from './support';

test('Sound check names what it hears, saves nothing and stops when left', async ({
  app,
  page,
}) => {
  const microphoneOpen = async () => (await app.state()).microphoneOpen;
  await app.open();
  await page.getByRole('button', { name: 'Sound check' }).click();
  await expect(page.getByText('Where to put your phone')).toBeVisible();

  await page.getByRole('button', { name: 'Start check' }).click();
  await expect(page.getByText('Learning the room')).toBeVisible();
  await expect(page.getByText('Quiet', { exact: true })).toBeVisible();
  await expect(page.getByTestId('level')).toHaveText(/^3\d dB$/);
  await expectAccessible(page);

  const snoring = app.feedSound('snoring', 20);
  await expect(page.getByText('Snoring', { exact: true })).toBeVisible({ timeout: 25_000 });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(microphoneOpen).toBe(false);
  await snoring;
  expect(await app.listNights()).toEqual([]);
});

test('Sound check never listens unasked, in the background or during a night', async ({
  app,
  page,
}) => {
  const microphoneOpen = async () => (await app.state()).microphoneOpen;
  const start = page.getByRole('button', { name: 'Start check' });
  await app.open({ path: '/sound-check' });
  await expect(page.getByText('Not listening')).toBeVisible();
  expect(await microphoneOpen()).toBe(false);

  await start.click();
  await expect.poll(microphoneOpen).toBe(true);
  await app.setPhone({ locked: true });
  await expect.poll(microphoneOpen).toBe(false);
  await app.setPhone({ locked: false, inCall: true });
  await expect(page.getByText('Not listening')).toBeVisible();

  await start.click();
  await expect(page.getByRole('alert')).toContainText('The microphone is busy');

  await app.setPhone({ inCall: false });
  await start.click();
  await expect.poll(microphoneOpen).toBe(true);
  await app.sendCommand('start');
  await expect(page).toHaveURL('/sleep');
  await app.goTo('/sound-check');
  await expect(page.getByText(/A night is using the microphone/)).toBeVisible();
  await expect(start).toHaveCount(0);
  expect(await app.state()).toMatchObject({ microphoneOpen: true, session: { phase: 'running' } });
});
