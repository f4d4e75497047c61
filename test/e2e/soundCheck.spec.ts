import { expect, expectAccessible, test } from './support';

test('Sound check ends in an answer, saves nothing and stops when left', async ({ app, page }) => {
  const microphoneOpen = async () => (await app.state()).microphoneOpen;
  const answer = page.getByTestId('sound-check-answer');
  await app.open();
  await page.getByRole('button', { name: 'Sound check' }).click();
  await expect(page.getByText('Where to put your phone')).toBeVisible();

  await page.getByRole('button', { name: 'Start check' }).dblclick();
  await expect(page.getByText('Learning the room')).toBeVisible();
  await expect(page.getByText('Now snore')).toBeVisible();
  await expect(page.getByTestId('level')).toHaveText(/^3\d dB$/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Stop check' }).click();
  await expect(answer).toContainText(/No snore heard.*Move your phone closer/);
  await page.getByRole('button', { name: 'Use High sensitivity' }).click();
  await expect.poll(async () => (await app.state()).settings.sensitivity).toBe('high');

  await page.getByRole('button', { name: 'Check again' }).click();
  await expect.poll(microphoneOpen).toBe(true);
  await app.feedSound('snoring', 3);
  await expect(answer).toContainText(/Snore heardIt stood \d\d dB above the room/);
  await expect.poll(microphoneOpen).toBe(false);
  await expect(answer).toContainText('Snore heard');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Check again' }).click();
  await expect.poll(microphoneOpen).toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(microphoneOpen).toBe(false);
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
