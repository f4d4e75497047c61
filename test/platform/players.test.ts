import { readFileSync } from 'node:fs';

import { CHIME_SEC, NUDGE_LEVELS, NUDGE_SEC } from '@/types/adapters';

import { newPhone, settle } from './support';

const newListener = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

test('a clip plays from where it paused, with the silent switch on, and frees its player', async () => {
  const { system, clipPlayer } = newPhone();
  const listener = newListener();
  await clipPlayer.play('night/1.m4a', 4, listener);
  const player = system.audio.players[0]!;
  expect(player.source).toEqual({ uri: 'file:///app/Documents/clips/night/1.m4a' });
  expect(system.audio.mode).toMatchObject({ playsInSilentMode: true });
  player.report({ currentTime: 4.1 });
  player.finish();
  expect(listener.onProgress.mock.calls).toEqual([[4], [4.1]]);
  expect(listener.onEnd.mock.calls).toEqual([[false]]);
  expect(player.released).toBe(true);
});

test('a clip that cannot be read fails', async () => {
  const { system, clipPlayer } = newPhone();
  system.audio.playbackError = 'Source error';
  await expect(clipPlayer.play('night/1.m4a', 0, newListener())).rejects.toThrow('Source error');
  expect(system.audio.players[0]!.released).toBe(true);
});

test('a clip that the system pauses is cut short', async () => {
  const { system, clipPlayer } = newPhone();
  const listener = newListener();
  await clipPlayer.play('night/1.m4a', 0, listener);
  system.audio.players[0]!.report({ playing: false });
  expect(listener.onEnd.mock.calls).toEqual([[true]]);
});

test('of two quick taps only the later plays, and nothing is heard after stop', async () => {
  const { system, clipPlayer } = newPhone();
  const listener = newListener();
  await Promise.all(['a/1.m4a', 'a/2.m4a'].map((path) => clipPlayer.play(path, 0, listener)));
  const heard = system.audio.players.filter((player) => player.heard);
  expect(heard.map(({ source }) => source.uri.slice(-5))).toEqual(['2.m4a']);
  clipPlayer.stop();
  await settle();
  expect(heard[0]).toMatchObject({ released: true, currentStatus: { playing: false } });
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('neither a chime nor a clip takes the microphone away', async () => {
  const { system, microphone, chimePlayer, clipPlayer } = newPhone();
  await microphone.open({ onAudio: async () => {}, onBusy() {} }, 'night');
  await chimePlayer.play('bedtime');
  await chimePlayer.play('wake');
  await clipPlayer.play('night/1.m4a', 0, newListener());
  for (const player of system.audio.players) player.finish();
  expect(system.nightWatch.alarms).toEqual([{ uri: 'file:///wake.wav', volume: 1 }]);
  expect(system.audio.stream!.delivering).toBe(true);
});

test('each level of a nudge is stronger than the last', async () => {
  const { system, chimePlayer } = newPhone();
  for (const level of NUDGE_LEVELS) {
    await chimePlayer.nudge({ kind: 'sound', level });
    await chimePlayer.nudge({ kind: 'vibration', level });
  }
  const { alarms, vibrations } = system.nightWatch;
  expect(alarms).toEqual([0.1, 0.32, 1].map((volume) => ({ uri: 'file:///nudge.wav', volume })));
  expect(vibrations.map(({ pulses }) => pulses)).toEqual([1, 2, 3]);
  expect(2 * vibrations[2].everyMs + 400).toBeLessThan(NUDGE_SEC * 1000);
});

test('with the volume off, a nudge vibrates, and the wake chime vibrates and fails', async () => {
  const { system, chimePlayer } = newPhone();
  system.nightWatch.volume = 0;
  await chimePlayer.nudge({ kind: 'sound', level: 'low' });
  await expect(chimePlayer.play('wake')).rejects.toThrow('volume is too low');
  expect(system.nightWatch.vibrations).toMatchObject([{ pulses: 1 }, { pulses: 3 }]);
});

test.each(Object.entries({ ...CHIME_SEC, nudge: NUDGE_SEC }))(
  '%s.wav ends within the %d s for which the detector is deaf',
  (name, seconds) => {
    const wav = readFileSync(`${__dirname}/../../assets/sounds/${name}.wav`);
    const bytesPerSecond = wav.readUInt32LE(28);
    expect(wav.length / bytesPerSecond).toBeLessThan(seconds);
  },
);
