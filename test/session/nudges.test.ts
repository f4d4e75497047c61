import { scriptedClassifier } from '../fakes/scriptedClassifier';
import { QUIET, snoreOnce, startedNight, stopAndReport, tone } from '../support/app';
import { silenceWarnings } from '../support/faults';

silenceWarnings();

const ON = { nudgesOn: true, nudgeRestMin: 5 };
const SNORE = tone(55);

async function snoreFor(phone, seconds, everySec = 5) {
  for (let sec = 0; sec < seconds; sec += everySec) {
    await phone.hear(QUIET, everySec - 2);
    await phone.hear(SNORE, 2);
  }
}

const nudgedAt = (phone) =>
  phone.nudges.map(({ atMs }) => (atMs - phone.nowMs + phone.steadyMs) / 1000);

test('nudges are off by default', async () => {
  const { phone, app } = await startedNight();
  await snoreFor(phone, 120);
  expect(phone.nudges).toEqual([]);
  expect(await stopAndReport(app)).toMatchObject({ nudges: [], night: { nudgesOn: false } });
});

test('snoring that goes on is nudged, with rests, up to the limit even after a restart', async () => {
  const nudge = { nudgeKind: 'vibration', nudgeLevel: 'high', nudgeLimit: 2 };
  const { phone, app } = await startedNight({ ...ON, ...nudge });
  await snoreFor(phone, 700);
  expect(nudgedAt(phone)).toEqual([70, 370]);
  expect(phone.nudges[0]).toMatchObject({ kind: 'vibration', level: 'high' });
  expect(await stopAndReport(app)).toMatchObject({
    night: { nudgesOn: true },
    nudges: [{ startSec: 70 }, { startSec: 370 }],
    gaps: [],
  });

  await app.session.start();
  await snoreFor(phone, 90);
  expect(phone.nudges).toHaveLength(2);
  await app.session.stop();
  phone.advance(20 * 3600);
  await app.session.start();
  await snoreFor(phone, 90);
  expect(phone.nudges).toHaveLength(3);
});

test('a nudge is neither analysed nor in a clip', async () => {
  const { phone, app } = await startedNight(ON);
  await snoreFor(phone, 70);
  await phone.hear(tone(80), 2);
  await snoreFor(phone, 20);
  const { night, clips, minutes } = await stopAndReport(app);
  expect([night.peakDb, Math.max(...minutes.map(({ maxDb }) => maxDb))]).toEqual([55, 55]);
  expect(clips).toHaveLength(2);
  expect(
    clips.filter((clip) => clip.startSec < 72 && clip.startSec + clip.durationSec > 70),
  ).toEqual([]);
});

test.each([
  ['a slow breather is', 1, (phone) => snoreFor(phone, 120, 15)],
  ['half a minute of snoring is not', 0, (phone) => snoreFor(phone, 30)],
  ['a snore now and then is not', 0, (phone) => snoreFor(phone, 240, 40)],
  ['snoring that stopped before its verdict is not', 0, (phone) => snoreFor(phone, 65)],
])('with verdicts 15 s late, %s nudged', async (_, count, snore) => {
  const { phone } = await startedNight(ON, (fake) => {
    fake.createClassifier = async () => scriptedClassifier(() => 'snore', { lateSec: 15 });
  });
  await snore(phone);
  await phone.hear(QUIET, 60);
  expect(phone.nudges).toHaveLength(count);
});

test('turning nudges off acts at once, and the night counts as one without', async () => {
  const { phone, app } = await startedNight(ON);
  await snoreFor(phone, 30);
  await app.settings.update({ nudgesOn: false });
  await snoreFor(phone, 90);
  expect(await stopAndReport(app)).toMatchObject({ nudges: [], night: { nudgesOn: false } });
});

test('neither a preview nor a nudge that failed is stored as a nudge', async () => {
  const { phone, app } = await startedNight(ON);
  await snoreOnce(phone);
  expect(await app.session.previewNudge({ kind: 'sound', level: 'low' })).toBe(true);
  await phone.hear(tone(80), 2);
  const nudge = jest.spyOn(app.context.chimePlayer, 'nudge').mockRejectedValue(new Error());
  await snoreFor(phone, 90);
  expect(nudge).toHaveBeenCalledTimes(1);
  expect(await stopAndReport(app)).toMatchObject({ nudges: [], night: { peakDb: 55 } });
});

test.each([
  ['the user’s own voice is', [1, 0], 1],
  ['a partner’s is not', [0, 1], 0],
])('in a shared room, %s nudged', async (_, print, count) => {
  const rememberedVoices = { own: [[127, 0]], others: [[0, 127]] };
  const { phone } = await startedNight({ ...ON, sharesRoom: true, rememberedVoices }, (fake) => {
    const voiceprintOf = () => Float32Array.from(print);
    fake.createClassifier = async () => ({ ...scriptedClassifier(() => 'snore'), voiceprintOf });
  });
  await snoreFor(phone, 90);
  expect(phone.nudges).toHaveLength(count);
});
