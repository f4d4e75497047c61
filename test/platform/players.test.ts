import { settle } from './libraries';
import { newPhone } from './support';

const newListener = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

test('a clip plays from where it paused, with the silent switch on, and frees its player', async () => {
  const { system, clipPlayer } = newPhone('ios');
  const listener = newListener();
  await clipPlayer.play('night/1.m4a', 4, listener);
  const player = system.audio.players[0]!;
  expect(player.source).toEqual({ uri: 'file:///app/Documents/clips/night/1.m4a' });
  expect(system.audio.mode).toMatchObject({ playsInSilentMode: true });
  player.report({ currentTime: 4.1 });
  player.finish();
  expect(listener.onProgress.mock.calls).toEqual([[4], [4.1]]);
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
  expect(player.released).toBe(true);
});

test('a clip that cannot be read fails', async () => {
  const { system, clipPlayer } = newPhone('android');
  system.audio.playbackError = 'Source error';
  await expect(clipPlayer.play('night/1.m4a', 0, newListener())).rejects.toThrow('Source error');
  expect(system.audio.players[0]!.released).toBe(true);
});

test('a clip that the system pauses has ended', async () => {
  const { system, clipPlayer } = newPhone('ios');
  const listener = newListener();
  await clipPlayer.play('night/1.m4a', 0, listener);
  system.audio.players[0]!.report({ playing: false });
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('of two quick taps only the later plays, and nothing is heard after stop', async () => {
  const { system, clipPlayer } = newPhone('ios');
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
  const { system, microphone, chimePlayer, clipPlayer } = newPhone('ios');
  await microphone.open({ onAudio: async () => {}, onBusy() {} }, 'night');
  await chimePlayer.play('wake');
  await clipPlayer.play('night/1.m4a', 0, newListener());
  for (const player of system.audio.players) player.finish();
  expect(system.nightWatch.sounds).toEqual([{ uri: 'file:///wake.wav', volume: 1 }]);
  expect(system.audio.stream!.delivering).toBe(true);
});
