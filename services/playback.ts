import type { Clip } from '@/types/records';
import type { PlaybackState } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from './context';

export const NOTHING_PLAYING: PlaybackState = { clipId: null, status: 'stopped', positionSec: 0 };

export type Playback = ReturnType<typeof createPlayback>;

/** One clip plays at a time. */
export function createPlayback({ clipPlayer, stores: { playback } }: ServiceContext) {
  function stop(): void {
    clipPlayer.stop();
    playback.setState(NOTHING_PLAYING);
  }

  /** Plays, pauses or resumes a clip. */
  async function toggle(clip: Clip): Promise<void> {
    const current = playback.getState();
    const same = current.clipId === clip.id;
    if (same && current.status === 'playing') {
      clipPlayer.stop();
      return playback.setState({ status: 'paused' });
    }
    const fromSec = same ? current.positionSec : 0;
    playback.setState({ clipId: clip.id, status: 'playing', positionSec: fromSec });
    const began = await attempt(() =>
      clipPlayer.play(clip.filePath, fromSec, {
        onProgress: (positionSec) => playback.setState({ positionSec }),
        onEnd: () => playback.setState(NOTHING_PLAYING),
      }),
    );
    if (!began && playback.getState().clipId === clip.id) playback.setState({ status: 'failed' });
  }

  return { toggle, stop };
}
