import { render, snoring } from '@/tools/simulation/sounds';
import { wavOf } from '@/dev/standIns/wav';

import { expect, test } from './support';
import { WORKBENCH_VIEWPORT } from '@/tools/browser/app';

test.use({ viewport: WORKBENCH_VIEWPORT });

test('the panel turns an audio file into a night, and loads the sample history once', async ({
  app,
  page,
}) => {
  const outcome = page.getByRole('status');
  async function feed(name: string, buffer: Buffer) {
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Feed an audio file' }).click();
    await (await choosing).setFiles({ name, mimeType: 'audio/wav', buffer });
  }
  await app.open({ fresh: true, phone: { quietRoom: false } });

  await feed('list.wav', Buffer.from('A shopping list'));
  await expect(outcome).toContainText('list.wav is not audio');
  expect(await app.listNights()).toEqual([]);

  const sound = wavOf(render({ seconds: 60, cues: [...snoring(5, 10), ...snoring(35, 10)] }));
  await feed('night.wav', Buffer.from(await sound.arrayBuffer()));
  await expect(app.screen.getByRole('button', { name: 'Play clip' })).toHaveCount(2);
  await page.reload();
  await expect(app.screen.getByRole('button', { name: 'Play clip' })).toHaveCount(2);

  for (let presses = 0; presses < 2; presses++) {
    await page.getByRole('button', { name: 'Load sample history' }).click();
    await expect(outcome).toHaveText('Done.');
  }
  const dates = (await app.listNights(200)).map(({ nightDate }) => nightDate);
  expect(dates.length).toBeGreaterThanOrEqual(60);
  expect(dates).toEqual([...new Set(dates)]);
});
