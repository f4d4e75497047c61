import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { NOTHING_PLAYING } from '@/services/playback';
import type { Clip } from '@/types/records';

/** One clip's view of the player, so that its progress renders no other clip. */
export function useClipPlayback(clip: Clip) {
  const { playback } = useServices();
  const { status, positionSec } = useAppStore('playback', (state) =>
    state.clipId === clip.id ? state : NOTHING_PLAYING,
  );
  const leftSec = Math.max(0, Math.round(clip.durationSec - positionSec));
  return { status, positionSec, leftSec, toggle: () => void playback.toggle(clip) };
}
