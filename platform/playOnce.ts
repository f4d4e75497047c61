import { createAudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';

import type { PlaybackListener } from '@/types/adapters';

const PROGRESS_MS = 100;

export interface Sound {
  /** Resolves when the sound is heard or was stopped first, and rejects if it cannot play. */
  begun: Promise<void>;
  stop(): void;
}

/** Plays a source once, and frees its player however it ends. */
export function playOnce(source: AudioSource, fromSec: number, listener?: PlaybackListener): Sound {
  // By default a player that finishes deactivates iOS's audio session, which would end the night.
  const options = { updateInterval: PROGRESS_MS, keepAudioSessionActive: true };
  const player = createAudioPlayer(source, options);
  const subscription = player.addListener('playbackStatusUpdate', follow);
  let phase: 'loading' | 'starting' | 'playing' | 'over' = 'loading';
  let settle: (error?: unknown) => void;
  const begun = new Promise<void>((resolve, reject) => {
    settle = (error) => (error ? reject(error) : resolve());
  });

  function finish(error?: unknown): void {
    if (phase === 'over') return;
    phase = 'over';
    settle(error);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  async function start(): Promise<void> {
    phase = 'starting';
    if (fromSec > 0) await player.seekTo(fromSec, 0, 0);
    if (phase === 'starting') player.play();
  }

  function follow(status: AudioStatus): void {
    const pausedBySystem = phase === 'playing' && !status.playing && !status.isBuffering;
    if (status.error && phase !== 'playing') {
      finish(new Error(status.error));
    } else if (status.didJustFinish || status.error || pausedBySystem) {
      finish();
      listener?.onEnd(!status.didJustFinish);
    } else if (status.playing) {
      phase = 'playing';
      settle();
      listener?.onProgress(status.currentTime);
    } else if (status.isLoaded && phase === 'loading') {
      start().catch(finish);
    }
  }

  follow(player.currentStatus);
  return { begun, stop: () => finish() };
}
