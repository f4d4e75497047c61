import { intensityOf, MIN_SCORED_MIN } from '@/detection/score';
import { overlaps } from '@/utils/spans';

import type { Analysis } from './analyzeAudio';

const HEADINGS = ['Start', 'Seconds', 'Mean dB', 'Peak dB', 'Confidence', 'Clip', 'Voice'];
const LABEL_WIDTH = 14;
const COLUMN_WIDTH = 11;

/** A place in a recording as H:MM:SS, the way that players show it. */
export function timecode(seconds: number): string {
  const minutesAndSeconds = new Date(seconds * 1000).toISOString().slice(14, 19);
  return `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}

export type Printed = Omit<Analysis, 'voiceprints'>;

/** Voices are told on every night, but mean something only in a shared room. */
export function printedPartOf(
  { voiceprints, ...analysis }: Analysis,
  sharesRoom: boolean,
): Printed {
  const episodes = analysis.episodes.map(({ voice = 1, parts, ...episode }) =>
    sharesRoom ? { ...episode, voice, parts } : episode,
  );
  return { ...analysis, episodes };
}

export function formatReport(analysis: Printed): string {
  return [
    summary(analysis),
    ...(analysis.episodes.length > 0 ? [episodeTable(analysis)] : []),
    'Levels are approximate. Hushmoon is not a medical device.',
  ].join('\n\n');
}

function summary(analysis: Printed): string {
  const { score, elapsedSec, listenedSec, snoreMin, snorePct, meanDb, peakDb } = analysis;
  const lines = {
    'Snore Score': score === null ? `Too short (needs ${MIN_SCORED_MIN} min)` : `${score} of 100`,
    Listened: timecode(listenedSec),
    'Not analysed': analysis.gaps.length > 0 ? timecode(elapsedSec - listenedSec) : null,
    Snoring: `${timecode(Math.round(snoreMin * 60))} (${snorePct.toFixed(1)}%)`,
    Episodes: analysis.episodes.length,
    'Mean level': meanDb === null ? null : `${meanDb.toFixed(1)} dB (${intensityOf(meanDb)})`,
    'Peak level': peakDb === null ? null : `${peakDb.toFixed(1)} dB`,
  };
  return Object.entries(lines)
    .filter(([, value]) => value !== null)
    .map(([label, value]) => label.padEnd(LABEL_WIDTH) + value)
    .join('\n');
}

function episodeTable({ episodes, clips }: Printed): string {
  const rows = episodes.map((episode) => [
    timecode(episode.startSec),
    ...[episode.durationSec, episode.meanDb, episode.peakDb].map((value) => value.toFixed(1)),
    episode.confidence.toFixed(2),
    clips.some((clip) => overlaps(clip, episode)) ? 'yes' : 'no',
    ...(episode.voice ? [String(episode.voice)] : []),
  ]);
  return [HEADINGS.slice(0, rows[0]?.length), ...rows]
    .map((row) => row.map((cell) => cell.padStart(COLUMN_WIDTH)).join(''))
    .join('\n');
}
