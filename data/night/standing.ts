import { MIN_EPISODE_SEC } from '@/detection/OpenEpisode';
import { joinParts } from '@/detection/voices/parts';
import type { Episode, EpisodePart, Span } from '@/types/detection';
import type { Corrections, Recording } from '@/types/recordings';
import type { Standing } from '@/types/records';
import { endOf, spanBetween } from '@/utils/spans';

import { partsOf } from './slots';

export interface JudgedEpisode extends Episode {
  standing: Standing;
}

type Piece = Span & EpisodePart;

function standingOf(
  piece: Piece,
  { asleepSec, wokeSec, claims, voiceChoice }: Corrections,
): Standing {
  const middle = piece.startSec + piece.durationSec / 2;
  if (middle < (asleepSec ?? 0) || middle > (wokeSec ?? Infinity)) return 'awake';
  const claim = claims.find((span) => span.startSec <= middle && middle < endOf(span));
  if (claim?.isOwn) return 'own';
  if (voiceChoice && piece.voice && !voiceChoice.own.includes(piece.voice)) return 'otherVoice';
  return claim ? 'disowned' : 'own';
}

/** A piece that is cut off cannot be louder than the minutes that it lies in. */
function cutAt(edges: number[], part: Piece, minuteMaxDb: (number | null)[]): Piece[] {
  const inside = edges.filter((sec) => part.startSec < sec && sec < endOf(part));
  if (inside.length === 0) return [part];
  return [part.startSec, ...inside].map((startSec, index) => {
    const span = spanBetween(startSec, inside[index] ?? endOf(part));
    const minutes = minuteMaxDb.slice(Math.floor(startSec / 60), Math.ceil(endOf(span) / 60));
    const peakDb = Math.min(part.peakDb, Math.max(...minutes.map((db) => db ?? 0)));
    return { ...part, ...span, peakDb, meanDb: Math.min(part.meanDb, peakDb) };
  });
}

function episodeOf(pieces: Piece[], confidence: number): Episode {
  if (pieces.length === 1) return { ...pieces[0]!, confidence };
  return {
    ...spanBetween(pieces[0]!.startSec, endOf(pieces.at(-1)!)),
    ...joinParts(pieces),
    confidence,
    parts: pieces.map(({ startSec, ...part }) => part),
  };
}

/** A recording's episodes, cut wherever one side counts and the other does not. */
export function judgeEpisodes({ measurements, corrections }: Recording): JudgedEpisode[] {
  const { asleepSec, wokeSec, claims, voiceChoice } = corrections;
  const marked = [asleepSec, wokeSec, ...claims.flatMap((claim) => [claim.startSec, endOf(claim)])];
  const edges = [...new Set(marked.filter((sec) => sec !== null))].sort((a, b) => a - b);
  if (edges.length === 0 && !voiceChoice) {
    return measurements.episodes.map((episode) => ({ standing: 'own', ...episode }));
  }

  return measurements.episodes.flatMap((episode) => {
    const runs: { standing: Standing; pieces: Piece[] }[] = [];
    for (const part of partsOf(episode)) {
      for (const piece of cutAt(edges, part, measurements.minuteMaxDb)) {
        const standing = standingOf(piece, corrections);
        if (runs.at(-1)?.standing === standing) runs.at(-1)!.pieces.push(piece);
        else runs.push({ standing, pieces: [piece] });
      }
    }
    if (runs.length === 1) return { ...episode, standing: runs[0]!.standing };
    return runs
      .map(({ standing, pieces }) => ({ ...episodeOf(pieces, episode.confidence), standing }))
      .filter(({ standing, durationSec }) => standing !== 'own' || durationSec >= MIN_EPISODE_SEC);
  });
}
