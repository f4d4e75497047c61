import type { Span } from '@/types/detection';
import type { Claim, Corrections, Recording } from '@/types/recordings';
import type { VoiceChoice } from '@/types/voices';
import { clamp } from '@/utils/numbers';
import { endOf, spanBetween, toTenths, without } from '@/utils/spans';

import { holdsSleep, placeRecordings, trimOf, type PlacedRecording } from './assemble';

/** Something that the user says about a night. Times count from its first Start. */
export type Correction =
  /** Null puts that end back. */
  | { kind: 'trim'; asleepSec: number | null; wokeSec: number | null }
  /** Whose snoring a stretch holds. Null leaves it to the voices again. */
  | { kind: 'claim'; stretch: Span; isOwn: boolean | null }
  | { kind: 'voices'; recordingId: string; choice: VoiceChoice | null }
  /** Begins a new night with this recording. */
  | { kind: 'split'; recordingId: string }
  | { kind: 'label'; isNap: boolean }
  | { kind: 'leaveOut'; leftOut: boolean };

function claimed(claims: Claim[], stretch: Span, isOwn: boolean | null): Claim[] {
  if (stretch.durationSec <= 0) return claims;
  const rest = claims.flatMap((claim) => without(claim, stretch));
  if (isOwn === null) return rest;
  return [...rest, { ...stretch, isOwn }].sort((a, b) => a.startSec - b.startSec);
}

function changeOf(
  recording: PlacedRecording,
  night: PlacedRecording[],
  correction: Correction,
): Partial<Corrections> {
  const { facts, startSec, durationSec, corrections } = recording;
  const within = (sec: number) => clamp(toTenths(sec - startSec) / 10, 0, durationSec);
  switch (correction.kind) {
    case 'trim': {
      const asleepSec = within(correction.asleepSec ?? 0);
      const wokeSec = within(correction.wokeSec ?? Infinity);
      // An end that is not being moved keeps what was said of it before a later recording joined.
      const before = trimOf(night);
      return {
        ...(correction.asleepSec !== before.asleepSec && {
          asleepSec: asleepSec > 0 ? asleepSec : null,
        }),
        ...(correction.wokeSec !== before.wokeSec && {
          wokeSec: wokeSec < durationSec ? wokeSec : null,
        }),
      };
    }
    case 'claim': {
      const { stretch, isOwn } = correction;
      const own = spanBetween(within(stretch.startSec), within(endOf(stretch)));
      return { claims: claimed(corrections.claims, own, isOwn) };
    }
    case 'voices':
      return facts.id === correction.recordingId ? { voiceChoice: correction.choice } : {};
    case 'split': {
      const at = night.findIndex((each) => each.facts.id === correction.recordingId);
      const side = night.indexOf(recording) < at ? night.slice(0, at) : night.slice(at);
      return {
        ...(recording === night[at] && { standsApart: true }),
        ...(!side.some(holdsSleep) && { asleepSec: null, wokeSec: null }),
      };
    }
    case 'label':
      return { isNap: correction.isNap };
    case 'leaveOut':
      return { leftOut: correction.leftOut };
  }
}

/** A night's recordings with a correction shared out among them. */
export function corrected(recordings: Recording[], correction: Correction): Recording[] {
  const placed = placeRecordings(recordings);
  const changed = recordings.map((recording, index) => ({
    ...recording,
    corrections: { ...recording.corrections, ...changeOf(placed[index]!, placed, correction) },
  }));
  if (correction.kind === 'trim' && !changed.some(holdsSleep)) {
    throw new RangeError('Some of a recording must lie between falling asleep and waking.');
  }
  return changed;
}
