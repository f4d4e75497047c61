import { SAMPLE_VOICEPRINTS } from '@/dev/samples/voices';
import { nightRecord } from '@/tools/simulation/records';
import { VOICES, type Voiceprint } from '@/types/voices';

export const [MINE, THEIRS] = SAMPLE_VOICEPRINTS as [Voiceprint, Voiceprint];

/** The same sleeper on another night. */
export const moved = (print: Voiceprint, seed = 0) =>
  print.map((value, index) => Math.round(value + 15 * Math.cos(index * index + seed)));

/** A night of 60 one-minute episodes, which these sleepers take in turn. The first 4 have clips. */
export function nightOf(voiceprints: Voiceprint[], shape: Parameters<typeof nightRecord>[0] = {}) {
  const record = nightRecord({ episodes: 60, episodeSec: 60, clips: 4, ...shape });
  const episodes = record.measurements.episodes.map((episode, index) => ({
    ...episode,
    voice: VOICES[index % voiceprints.length],
  }));
  return { ...record, measurements: { ...record.measurements, episodes, voiceprints } };
}
