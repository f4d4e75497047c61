import { Platform } from 'react-native';

import { lastReport, sessionOf, stopAndReport } from '../support/app';
import { silenceWarnings } from '../support/faults';
import { lockedNight, settle } from './support';

silenceWarnings();

describe('on a locked phone, with JavaScript timers frozen', () => {
  test('acceptance check 7: a whole night is stopped from the Lock Screen, and the widget shows its score', async () => {
    const { system, app, room, snore } = await lockedNight({
      delayMin: 15,
      wakeChime: '04:15',
    });
    const { audio, nightWatch, notifications } = system;

    for (let hour = 0; hour < 6; hour++) {
      await system.pass(1800, room);
      for (let breath = 0; breath < 5; breath++) {
        await system.pass(2, snore);
        await system.pass(2, room);
      }
      if (hour === 2) system.beginCall();
      if (hour === 3) audio.dieSilently();
      await system.pass(60, hour === 4 ? new Float32Array(16_000) : room);
      if (hour === 2) await system.endCall();
      await system.pass(1720, room);
    }
    expect(nightWatch.status).toMatchObject({ title: 'Listening', detail: 'Snore count: 6' });
    nightWatch.issue('stop');
    await settle();

    const { night, elapsedSec, episodes, clips, gaps } = await lastReport(app);
    expect(night).toMatchObject({ state: 'finished', peakDb: 55, score: 21 });
    expect(elapsedSec).toBe(6 * 3600);
    expect([episodes.length, clips.length, system.files.contents.size]).toEqual([6, 6, 6]);
    expect(gaps.map(({ reason, durationSec }) => [reason, durationSec])).toEqual([
      ['microphoneBusy', Platform.OS === 'ios' ? 60 : 65],
      ['noAudio', 5],
      ['microphoneBusy', 60],
    ]);
    expect(audio.players).toMatchObject([{ source: { uri: 'asset:///bedtime.wav' }, heard: true }]);
    expect(nightWatch.alarms).toEqual([{ uri: 'file:///wake.wav', volume: 1 }]);
    expect(notifications.everShown).toEqual(['bedtime', 'wake']);
    expect(notifications.shown.size + notifications.waiting.size).toBe(0);
    expect(nightWatch).toMatchObject({ beating: false, status: null, score: { score: 21 } });
    expect(audio.stream).toMatchObject({ delivering: false, released: true });
    expect(sessionOf(app).unreadNightId).toBe(night.id);
  });

  test('a microphone that never comes back says so, and opening the app resumes', async () => {
    const { system, app, room } = await lockedNight({ chimesOn: false });
    await system.pass(10, room);
    system.beginCall();
    await system.pass(400, room);
    expect(system.nightWatch.status.title).toBe('Listening paused');
    expect(system.notifications.shown.has('listeningStopped')).toBe(true);

    system.audio.refusing = false;
    await system.moveApp('active');
    await system.pass(10, room);
    expect(system.notifications.shown.has('listeningStopped')).toBe(false);
    expect((await stopAndReport(app)).listenedSec).toBe(20);
  });

  test('Stop during a long call ends the night, with the call as a gap', async () => {
    const { system, app, room } = await lockedNight({ chimesOn: false });
    await system.pass(10, room);
    system.beginCall();
    await system.pass(600, room);
    expect(system.suspended).toBe(Platform.OS === 'ios');
    system.nightWatch.issue('stop');
    await settle();
    expect(await lastReport(app)).toMatchObject({
      night: { state: 'finished' },
      gaps: [{ reason: 'microphoneBusy', startSec: 10, durationSec: 600 }],
    });
  });

  test('the delay is counted down, and a wake chime at zero volume rings as a notice', async () => {
    const { system, room } = await lockedNight({ delayMin: 15, wakeChime: '22:46' });
    const { nightWatch, notifications } = system;
    nightWatch.volume = 0;
    expect(nightWatch.status.listensAtMs).toBe(Date.now() + 15 * 60_000);
    await system.pass(16 * 60 + 2, room);
    expect(nightWatch.status).toMatchObject({ title: 'Listening', listensAtMs: null });
    expect(nightWatch.vibrations).toHaveLength(1);
    expect(notifications.shown.get('wake').content.sound).toBe('wake.wav');
  });

  test('a revoked permission interrupts the night', async () => {
    const { system, app, room } = await lockedNight();
    await system.pass(10, room);
    system.audio.permission = { status: 'denied', canAskAgain: false };
    system.audio.dieSilently();
    await system.pass(10, room);
    expect((await lastReport(app)).night.state).toBe('interrupted');
    expect(system.nightWatch).toMatchObject({ beating: false, status: null });
  });
});

test('a clip still plays after an update has moved the app’s folder', async () => {
  const { system, app, room, snore } = await lockedNight({ chimesOn: false });
  await system.pass(5, room);
  await system.pass(3, snore);
  await app.session.stop();

  const { files } = system;
  const [[oldUri, bytes]] = files.contents;
  const newUri = oldUri.replace('/app/', '/updated-app/');
  files.contents.clear();
  files.plant(newUri, bytes);
  files.documentDirectory = 'file:///updated-app/Documents/';

  await app.playback.toggle((await lastReport(app)).clips[0]);
  expect(system.audio.players).toMatchObject([{ source: { uri: newUri }, heard: true }]);
});
