import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';

import type { Chime, ChimePlayer, ClipPlayer } from '@/types/adapters';

import { clipFile } from './clipStore';

const CHIMES: Record<Chime, number> = {
  bedtime: require('../../assets/sounds/bedtime.wav'),
  wake: require('../../assets/sounds/wake.wav'),
};

let playing = new AbortController();

export const clipPlayer: ClipPlayer = {
  async play(path, fromSec, listener) {
    playing.abort();
    playing = new AbortController();
    const { signal } = playing;
    const file = await clipFile(path);
    if (signal.aborted) return;

    const audio = new Audio(URL.createObjectURL(file));
    audio.currentTime = fromSec;
    audio.addEventListener('timeupdate', () => listener.onProgress(audio.currentTime), { signal });
    audio.addEventListener('ended', () => listener.onEnd(), { signal });
    signal.addEventListener('abort', () => {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    });
    await audio.play().catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  },
  stop: () => playing.abort(),
};

const chimeStarting = new Mutex();

export const chimePlayer: ChimePlayer = {
  play: (chime) =>
    chimeStarting.runExclusive(() => new Audio(Asset.fromModule(CHIMES[chime]).uri).play()),
};

/** The app stops listening for a moment as a chime begins, which must not fall amid fed audio. */
export const chimeBegun = () => chimeStarting.waitForUnlock();
