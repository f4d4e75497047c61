import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';

import { NUDGE_VOLUMES, SOUND_ASSETS } from '@/assets/sounds';
import type { ChimePlayer, ClipPlayer } from '@/types/adapters';

import { clipFile } from './clipStore';
import { changePhone, phoneTimeMs } from './phone';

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

function ring(asset: number, volume: number): Promise<void> {
  const audio = Object.assign(new Audio(Asset.fromModule(asset).uri), { volume });
  return chimeStarting.runExclusive(() => audio.play());
}

/** A computer cannot vibrate, so the panel lists the last nudge. */
export const chimePlayer: ChimePlayer = {
  play: (chime) => ring(SOUND_ASSETS[chime], 1),
  async nudge(nudge) {
    changePhone({ lastNudge: { ...nudge, timeMs: phoneTimeMs() } });
    if (nudge.kind === 'sound') await ring(SOUND_ASSETS.nudge, NUDGE_VOLUMES[nudge.level]);
  },
};

/** The app stops listening for a moment as a chime begins, which must not fall amid fed audio. */
export const chimeBegun = () => chimeStarting.waitForUnlock();
