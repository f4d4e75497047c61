import { addNights, nightRecord } from '@/tools/simulation/records';

import { idle } from '../fakes/FakePhone';
import { freshApp, lastReport } from '../support/app';

async function playingAll(spoil = (clips) => clips) {
  const { phone, app } = await freshApp();
  await addNights(app, [nightRecord({ clips: 3 })]);
  const { clips } = await lastReport(app);
  await app.playback.playAll(spoil(clips));
  const heard = () => clips.findIndex(({ id }) => id === app.stores.playback.getState().clipId);
  async function end(cutShort = false) {
    phone.playing.listener.onEnd(cutShort);
    await idle();
    return heard();
  }
  return { playback: app.playback, clips, heard, end };
}

test('Play all plays each clip in turn, and goes on after a pause', async () => {
  const { playback, clips, heard, end } = await playingAll();
  expect([heard(), await end()]).toEqual([0, 1]);
  await playback.toggle(clips[1]);
  await playback.toggle(clips[1]);
  expect([await end(), await end()]).toEqual([2, -1]);
});

test('Play all passes over a clip that cannot be played', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { end } = await playingAll((clips) => clips.with(1, { ...clips[1], filePath: 'gone' }));
  expect(await end()).toBe(2);
});

test('Play all ends when another clip is chosen, or the system cuts one short', async () => {
  const { playback, clips, end } = await playingAll();
  await playback.toggle(clips[1]);
  expect(await end()).toBe(-1);
  await playback.playAll(clips);
  expect(await end(true)).toBe(-1);
});
