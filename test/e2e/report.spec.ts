import { expect, expectAccessible, test } from './support';
import { night } from './support/nights';

/** From 11 PM to 1 AM where it was recorded. */
const NIGHT = {
  startedAt: '2027-01-05T14:00:00.000Z',
  utcOffsetMin: 540,
  nightDate: '2027-01-05',
  hours: 2,
  snoreMin: 36,
  meanDb: 55,
  episodes: 12,
  clips: 3,
};

test('acceptance check 6: 36 of 120 minutes at 55 dB score 80', async ({ app, page }) => {
  const [id] = await app.open({ nights: [{ ...NIGHT, episodes: 1, clips: 1 }] });
  await app.goTo(`/night/${id}`);
  await expect(page.getByRole('img', { name: 'Snore Score 80 out of 100' })).toBeVisible();
  const tiles = { snoring: '36 min', share: '30%', mean: '55 dB', episodes: '1', listened: '2 h' };
  for (const [tile, figure] of Object.entries(tiles)) {
    await expect(page.getByTestId(tile)).toContainText(figure);
  }
  await expect(page.getByRole('img', { name: /per hour: 11\sPM .*, 12\sAM/ })).toBeVisible();
  await expect(page.getByText('not a medical device').last()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'How it’s calculated' }).click();
  await expect(page.getByRole('dialog')).toContainText(/60 of 60.*20 of 40.*80 of 100/);
});

test('acceptance check 9: Delete Night removes the night, its episodes and its clips', async ({
  app,
  page,
}) => {
  const [id, other] = await app.open({ nights: [NIGHT, { daysAgo: 3, clips: 1 }] });
  await app.goTo(`/night/${id}`);
  await page.getByRole('button', { name: 'Delete Night' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await app.clipFiles(id)).toHaveLength(3);

  await page.getByRole('button', { name: 'Delete Night' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Start Sleep' })).toBeVisible();
  expect(await app.report(id)).toBeNull();
  expect(await app.clipFiles(id)).toEqual([]);
  expect(await app.clipFiles(other)).toHaveLength(1);

  await app.goTo(`/night/${id}`);
  await expect(page.getByText('This night isn’t here')).toBeVisible();
});

test('tags and the note save themselves, even when the app or the screen is left at once', async ({
  app,
  page,
}) => {
  const [id] = await app.open({ nights: [NIGHT] });
  const stored = async () => (await app.report(id))!.night;
  const note = page.getByRole('textbox', { name: 'Notes' });
  await app.goTo(`/night/${id}`);
  await page.getByRole('checkbox', { name: 'Alcohol' }).click();
  await page.getByRole('checkbox', { name: 'Late meal' }).click();
  const pasted = `${'x'.repeat(470)}${'😴'.repeat(20)} the end`;
  await note.fill(pasted);
  await note.press('ControlOrMeta+Home');
  await page.keyboard.insertText('abc');
  await expect(note).toHaveValue(`ab${pasted}`);
  await note.fill(`😴${'x'.repeat(497)}`);
  await note.pressSequentially('abc');
  await expect(page.getByText('Saved · 500 / 500')).toBeVisible();
  expect(await stored()).toMatchObject({
    factorIds: ['alcohol', 'lateMeal'],
    note: `😴${'x'.repeat(497)}ab`,
  });

  // From here on no pause in typing is ever long enough.
  await page.evaluate(() => {
    const start = window.setTimeout;
    const shortOnly = (work: () => void, ms = 0) => (ms > 500 ? 0 : start(work, ms));
    Object.assign(window, { setTimeout: shortOnly });
  });
  await note.fill('Window open');
  await app.setPhone({ locked: true });
  await expect.poll(stored).toMatchObject({ note: 'Window open' });
  await app.setPhone({ locked: false });

  await page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (JSON.stringify(message).includes('Refused')) throw new Error('Storage is full');
      send.call(this, message);
    };
  });
  await note.fill('Refused');
  await note.blur();
  await expect(page.getByText('This note isn’t saved yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Leave without your note?');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await note.fill('Saved again');
  await page.getByRole('button', { name: 'Back', exact: true }).focus();
  await expect(page.getByText('Saved · 11 / 500')).toBeVisible();
  await note.fill('Window shut');
  await page.goBack();
  await expect.poll(stored).toMatchObject({ note: 'Window shut' });
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('the timeline reads a sideways drag, lets the page scroll, zooms and plays its markers', async ({
    app,
    page,
  }) => {
    const gaps = [{ startSec: 5100, durationSec: 600, reason: 'microphoneBusy' as const }];
    const [id] = await app.open({ nights: [{ ...NIGHT, delayMin: 15, gaps }] });
    await app.goTo(`/night/${id}`);
    const timeline = page.getByRole('slider', { name: 'Loudness through the night' });
    const readout = page.getByTestId('readout');
    await timeline.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const box = (await timeline.boundingBox())!;
    const device = await page.context().newCDPSession(page);

    async function swipe(fromMin: number, toMin: number, down = 0) {
      for (let step = 0; step <= 8; step++) {
        const x = box.x + (box.width * (fromMin + ((toMin - fromMin) * step) / 8)) / 120;
        const touchPoints = [{ x, y: box.y + 40 + (down * step) / 8 }];
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await device.send('Input.dispatchTouchEvent', { type, touchPoints });
      }
      await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    const { minutes, clips } = (await app.report(id))!;
    const { maxDb } = minutes.find(({ minuteIndex }) => minuteIndex === 60)!;
    await swipe(20, 60.5);
    await expect(readout).toContainText(`12:00 AM · ${Math.round(maxDb)} dB`);
    await swipe(40, 90);
    await expect(readout).toContainText('Paused: the microphone was in use');
    await swipe(60, 5.5);
    await timeline.press('ArrowRight');
    await expect(timeline).toHaveAttribute('aria-valuetext', /11:06\sPM, Fall-asleep delay/);

    await swipe(80, 80, -120);
    await expect.poll(async () => (await timeline.boundingBox())!.y).toBeLessThan(box.y - 50);
    await expect(readout).toContainText('11:06 PM');

    const { y } = (await timeline.boundingBox())!;
    for (let apart = 30; apart <= 120; apart += 10) {
      const touchPoints = [-1, 1].map((side, id) => ({
        id,
        x: box.x + 130 + side * apart,
        y: y + 90,
      }));
      const type = apart === 30 ? 'touchStart' : 'touchMove';
      await device.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByTestId('zoom')).toHaveText('5 min');
    await page.getByRole('button', { name: 'Zoom out' }).dblclick();
    await expect(page.getByTestId('zoom')).toHaveText('All night');

    const playback = async () => (await app.state()).playback;
    await page.getByRole('button', { name: 'Hear the snore' }).first().click();
    await expect.poll(async () => (await playback()).positionSec).toBeGreaterThan(0);
    const { clipId } = await playback();
    await page.getByRole('button', { name: 'Play clip' }).first().click();
    await expect
      .poll(playback)
      .toMatchObject({ clipId: clips.find((clip) => clip.id !== clipId)!.id });
    await expect(page.getByRole('button', { name: 'Pause clip' })).toHaveCount(1);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect.poll(playback).toMatchObject({ status: 'stopped' });
  });
});

test('the first screen holds the score against the usual, Play loudest and the tags', async ({
  app,
  page,
}) => {
  const earlier = [2, 3, 4].map((daysAgo) => night(daysAgo, 24));
  const last = { ...night(1, 16.8, 'mouthTape'), episodes: 2, clips: 1 };
  const [id] = await app.open({ nights: [last, ...earlier] });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.goTo(`/night/${id}`);
  const play = page.getByRole('button', { name: 'Play loudest' });
  const tag = page.getByRole('checkbox', { name: 'Mouth tape', checked: true });
  for (const answer of [page.getByText('12 lower than your usual'), play, tag]) {
    await expect(answer).toBeInViewport({ ratio: 1 });
  }
  await play.click();
  await expect(page.getByRole('button', { name: 'Pause loudest' })).toBeVisible();

  await page.getByRole('button', { name: 'Previous night' }).click();
  await expect(page.getByTestId('score')).toHaveText('60');
  expect((await app.state()).playback.status).toBe('stopped');
});

test('on a joined night, "I woke at…" is suggested, shows the new score first and can be undone', async ({
  app,
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name }).first();
  const first = { ...NIGHT, hours: 4, snoreMin: 90, clips: 0 };
  const untilNoon = { ...first, startedAt: '2027-01-05T18:30:00.000Z', hours: 8.5, snoreMin: 9 };
  const [id] = await app.open({ nights: [first, untilNoon] });
  const stored = async () => (await app.report(id))!.night;
  const { score } = await stored();
  await app.goTo(`/night/${id}`);
  await expect(page.getByText('Did you wake earlier?')).toBeVisible();

  await button('I woke at…').click();
  await page.getByRole('radio', { name: 'PM' }).click();
  await expect(page.getByRole('alert')).toContainText('within the recording, 11:00 PM – 12:00 PM');
  await page.getByRole('radio', { name: 'AM' }).click();
  const promised = (await page.getByText('The score becomes').textContent())!.match(/\d+/)![0];
  expect(await stored()).toMatchObject({ score });
  await button('Save').click();
  await expect(page.getByTestId('score')).toHaveText(promised);
  await expect(page.getByTestId('legend')).toContainText(/Awake 5 h.*Between recordings 30 min/);
  await expect(page.getByText('Did you wake earlier?')).toBeHidden();

  await button('Undo when I woke').click();
  await expect(page.getByTestId('score')).toHaveText(String(score));
});

test('clips all play and take a star, and a night is left out or called a nap', async ({
  app,
  page,
}) => {
  const [id] = await app.open({ nights: [{ ...NIGHT, snoreMin: 0.5, episodes: 2, clips: 2 }] });
  const stored = async () => (await app.report(id))!;
  await app.goTo(`/night/${id}`);
  await page.getByRole('button', { name: 'Play all' }).click();
  await page.getByRole('button', { name: 'Stop playing' }).waitFor();
  await page.getByRole('checkbox', { name: 'Star clip' }).first().click();
  await expect(page.getByRole('button', { name: 'Save as audio file' })).toBeVisible();
  await page.getByRole('button', { name: 'Not my snore: clip' }).first().click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByTestId('clip').first()).toContainText('Kept because you starred it');

  await page.getByRole('switch', { name: 'Leave this night out' }).click();
  await expect(page.getByText('This night doesn’t count')).toBeVisible();
  await page.getByRole('switch', { name: 'This was a nap' }).click();
  await expect.poll(stored).toMatchObject({ night: { leftOut: true, isNap: true } });
});
