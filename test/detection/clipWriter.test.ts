import { clipPath } from '@/data/night/clips';
import { ClipWriter } from '@/services/session/ClipWriter';

const clipAt = (startSec, size = 1) => ({
  startSec,
  durationSec: 2,
  peakDb: 60,
  samples: new Float32Array(size),
});

/** Encoding an empty clip fails. Every saved row must name whole files only. */
function startWriter() {
  const files = new Map();
  let saved = [];
  const removedWhileSaved = [];
  async function remove(path) {
    if (saved.some((clip) => clipPath('night', clip) === path)) removedWhileSaved.push(path);
    files.delete(path);
  }
  async function encode(path, { length }) {
    await remove(path);
    if (length === 0) throw new Error('The encoder failed');
    files.set(path, length);
    return length;
  }
  const adapters = { clipStore: { encode, remove }, device: { freeBytes: async () => Infinity } };
  const writer = new ClipWriter('night', adapters, async () => void (saved = writer.stored));

  return async (clip, replaces = null) => {
    writer.add(clip, replaces);
    await writer.drain();
    expect(removedWhileSaved).toEqual([]);
    expect(saved).toHaveLength(files.size);
    return Object.fromEntries(files);
  };
}

it("swaps a long episode's first clip for its louder one", async () => {
  const write = startWriter();
  expect(await write(clipAt(10))).toEqual({ 'night/100.m4a': 1 });
  expect(await write(clipAt(90), clipAt(10))).toEqual({ 'night/900.m4a': 1 });
});

it('rewrites a clip that starts at the same moment', async () => {
  const write = startWriter();
  await write(clipAt(10));
  expect(await write(clipAt(10, 2), clipAt(10))).toEqual({ 'night/100.m4a': 2 });
});

it('keeps a clip until one of its successors is written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const write = startWriter();
  await write(clipAt(10));
  expect(await write(clipAt(50, 0), clipAt(10))).toEqual({ 'night/100.m4a': 1 });
  expect(await write(clipAt(90), clipAt(50))).toEqual({ 'night/900.m4a': 1 });
  warn.mockRestore();
});
