import { toVoiceprint } from '@/detection/voices/voiceprint';
import type { Episode } from '@/types/detection';
import { VOICES } from '@/types/voices';
import { endOf } from '@/utils/spans';

const TURN_AFTER_SEC = 300;

/** Two sleepers who sound nothing alike. */
export const SAMPLE_VOICEPRINTS = VOICES.map((voice) =>
  toVoiceprint(Array.from({ length: 32 }, (_, index) => Math.sin(voice * index))),
);

/** Gives the bouts to the sleepers in turn. */
export function takingTurns(episodes: Episode[], sleepers: number): Episode[] {
  let turn = 0;
  return episodes.map((episode, index) => {
    if (episode.startSec - endOf(episodes[index - 1] ?? episode) > TURN_AFTER_SEC) turn++;
    return { ...episode, voice: VOICES[turn % sleepers] };
  });
}

export function loudestOfEachVoice(episodes: Episode[], count: number): Episode[] {
  const voices = [...new Set(episodes.map(({ voice }) => voice))];
  const ranked = episodes.toSorted((a, b) => b.peakDb - a.peakDb);
  return voices.flatMap((voice) =>
    ranked.filter((episode) => episode.voice === voice).slice(0, count / voices.length),
  );
}
