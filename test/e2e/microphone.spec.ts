import { writeFile } from 'node:fs/promises';

import { readAudio, readCorpus } from '@/tools/simulation/corpus';
import { render, setLevel, snoring, toSamples, type Cue } from '@/tools/simulation/sounds';
import { wavOf } from '@/dev/standIns/wav';

import { test as base, expect, holdToStop } from './support';
import type { App } from '@/tools/browser/app';
import { chromiumOptions } from '@/tools/browser/chromium';

const SNORING_FROM_SEC = 6;
const SNORING_SEC = 10;

const microphoneFile = () => base.info().outputPath('microphone.wav');

// The file is named when Chromium starts, so each test has a browser of its own.
const test = base.extend({
  context: async ({ playwright }, provide) => {
    const browser = await playwright.chromium.launch(chromiumOptions(microphoneFile()));
    await provide(await browser.newContext({ permissions: ['microphone'] }));
    await browser.close();
  },
});

async function expectClipToPlay(app: App) {
  await app.screen.getByRole('button', { name: 'Play clip' }).click();
  await expect.poll(async () => (await app.state()).playback.positionSec).toBeGreaterThan(0.3);
  await app.screen.getByRole('button', { name: 'Pause clip' }).click();
}

async function expectOneEpisodeWithClip(app: App, cues: Cue[]) {
  const sound = wavOf(render({ seconds: 90, cues }));
  await writeFile(microphoneFile(), Buffer.from(await sound.arrayBuffer()));
  await app.open({ phone: { quietRoom: false, microphone: 'undetermined' } });

  await app.screen.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(app.screen.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
  await app.setPhone({ locked: true });
  await expect
    .poll(async () => (await app.state()).session.night.elapsedSec, { timeout: 60_000 })
    .toBeGreaterThan(SNORING_FROM_SEC + SNORING_SEC);
  await app.setPhone({ locked: false });
  await holdToStop(app);
  await expectClipToPlay(app);

  const [night] = await app.listNights();
  const { episodes, clips } = await app.report(night.id);
  expect(episodes).toHaveLength(1);
  expect(Math.abs(episodes[0].durationSec - SNORING_SEC)).toBeLessThanOrEqual(3);
  expect(clips).toHaveLength(1);
  expect(Math.abs(clips[0].peakDb - 60), 'the browser leaves the level as it is').toBeLessThan(3);

  await app.relaunch(`/night/${night.id}`);
  await expectClipToPlay(app);
}

test('acceptance check 4: 10 s of synthesised snoring, heard while locked, is one episode with a clip that plays', async ({
  app,
}) => {
  await expectOneEpisodeWithClip(app, snoring(SNORING_FROM_SEC, SNORING_SEC, { db: 60 }));
});

test.describe(() => {
  const corpus = readCorpus('test');
  test.skip(!corpus, 'Set SNORE_CORPUS to the folder of real recordings.');

  test('acceptance check 4: 10 s of recorded snoring, heard while locked, is one episode with a clip that plays', async ({
    app,
  }) => {
    const recording = await readAudio(corpus.find(({ file }) => file === 'long/web-e.opus').path);
    const samples = setLevel(recording.slice(0, toSamples(SNORING_SEC)), 60);
    await expectOneEpisodeWithClip(app, [{ atSec: SNORING_FROM_SEC, samples }]);
  });
});
