import type { Clip } from '@/types/records';
import type { PlaybackState } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from './context';

export const NOTHING_PLAYING: PlaybackState = {
  clipId: null,
  status: 'stopped',
  positionSec: 0,
  playsOn: false,
};

export type Playback = ReturnType<typeof createPlayback>;

/** One clip plays at a time. */
export function createPlayback({ clipPlayer, stores: { playback } }: ServiceContext) {
  /** What Play all has yet to play. */
  let following: Clip[] | null = null;

  function stop(): void {
    following = null;
    clipPlayer.stop();
    playback.setState(NOTHING_PLAYING);
  }

  async function play(clip: Clip, fromSec: number): Promise<void> {
    const playsOn = following !== null;
    playback.setState({ clipId: clip.id, status: 'playing', positionSec: fromSec, playsOn });
    const began = await attempt(() =>
      clipPlayer.play(clip.filePath, fromSec, {
        onProgress: (positionSec) => playback.setState({ positionSec }),
        // After headphones come out, the next clip must not sound from the speaker.
        onEnd: (cutShort) => (cutShort ? stop() : void playNext()),
      }),
    );
    if (began || playback.getState().clipId !== clip.id) return;
    if (following?.length) return playNext();
    following = null;
    playback.setState({ status: 'failed', playsOn: false });
  }

  async function playNext(): Promise<void> {
    const next = following?.shift();
    if (next) await play(next, 0);
    else stop();
  }

  /** Plays, pauses or resumes a clip. Choosing another clip ends Play all. */
  async function toggle(clip: Clip): Promise<void> {
    const { clipId, status, positionSec } = playback.getState();
    if (clipId !== clip.id) {
      following = null;
      return play(clip, 0);
    }
    if (status !== 'playing') return play(clip, positionSec);
    clipPlayer.stop();
    playback.setState({ status: 'paused' });
  }

  /** Plays the clips in turn, passing over any that cannot be played. */
  function playAll(clips: Clip[]): Promise<void> {
    following = [...clips];
    return playNext();
  }

  return { toggle, playAll, stop };
}
