import { sortedSet } from '@/data/night/assemble';
import { holdsLine, linesOf, marksOf, withErasures, withoutErased } from '@/data/night/erasures';
import { reportOf } from '@/data/night/report';
import type { Corrections, Recording } from '@/types/recordings';
import type { Standing } from '@/types/records';
import { fingerprintOf } from '@/utils/fingerprint';
import { overlaps, without } from '@/utils/spans';

import { clipsToDrop } from '../../voices';
import type { BackupClip, BackupRecording } from '../backup/reader';
import type { LocalIdOf } from './mergeFactors';

// Two copies of one recording become one. What either has stays, unless it was taken off here.

export interface Surroundings {
  localIdOf: LocalIdOf;
  /** Of the whole night, since an edit gathers the notes of joined recordings in the first. */
  nightNote: string;
  keepsOthersClips: boolean;
}

export interface Merged {
  recording: Recording;
  /** Their files have yet to be copied. */
  newClips: BackupClip[];
  /** Something besides clips differs from the phone's copy. */
  isUpdated: boolean;
}

function mergedNote(own: Recording, theirNote: string, nightNote: string): string {
  const known = linesOf(nightNote);
  const theirLines = linesOf(theirNote);
  const arriving = theirLines.filter(
    (line) =>
      !holdsLine(known, line) && !own.corrections.erased.noteLines.includes(fingerprintOf(line)),
  );
  if (arriving.length === 0) return own.facts.note;
  // A line that the other phone wrote on from gives way to its longer self.
  const isOutgrown = (line: string) =>
    line !== '' && !theirLines.includes(line) && holdsLine(arriving, line);
  const kept = own.facts.note.split('\n').filter((line) => !isOutgrown(line.trim()));
  const added = arriving.length === theirLines.length ? [theirNote] : arriving;
  return [...kept, ...added].join('\n').trim();
}

function arrivingTags(own: Recording, theirIds: string[], localIdOf: LocalIdOf): string[] {
  const seen = [...own.facts.factorIds, ...own.corrections.erased.factorIds];
  const localIds = theirIds.map(localIdOf);
  return theirIds.flatMap((theirId, index) => {
    const id = localIds[index];
    const isHereRenamed = seen.includes(theirId) && !localIds.includes(theirId);
    return !id || seen.includes(id) || isHereRenamed ? [] : id;
  });
}

/** The newer copy's corrections go on top of those of the older that it has not taken back. */
function mergedCorrections(own: Corrections, theirs: Corrections): Corrections {
  const newer = (theirs.changedAt ?? '') > (own.changedAt ?? '') ? theirs : own;
  const older = withoutErased(newer === own ? theirs : own, newer.erased);
  const asleepSec = newer.asleepSec ?? older.asleepSec;
  const wokeSec = newer.wokeSec ?? older.wokeSec;
  const olderClaims = newer.claims.reduce(
    (rest, claim) => rest.flatMap((each) => without(each, claim)),
    older.claims,
  );
  const choices = [newer.voiceChoice, older.voiceChoice];
  return {
    ...newer,
    ...((asleepSec ?? 0) <= (wokeSec ?? Infinity) && { asleepSec, wokeSec }),
    claims: [...olderClaims, ...newer.claims].sort((a, b) => a.startSec - b.startSec),
    voiceChoice: choices.find((choice) => choice?.byUser) ?? choices.find(Boolean) ?? null,
    standsApart: newer.standsApart || older.standsApart,
    isNap: newer.isNap ?? older.isNap,
    leftOut: newer.leftOut || older.leftOut,
  };
}

/** These clips of a recording, less those that the app deletes for standing like this. */
function withoutClipsOf(standing: Standing, recording: Recording, clips: BackupClip[]) {
  if (clips.length === 0) return clips;
  const dropped = clipsToDrop(reportOf([{ ...recording, clips }]), standing);
  return clips.filter((clip) => !dropped.some(({ startSec }) => startSec === clip.startSec));
}

export function keptClips(recording: Recording, clips: BackupClip[], keepsOthersClips: boolean) {
  return keepsOthersClips ? clips : withoutClipsOf('otherVoice', recording, clips);
}

/** A clip comes only if its snoring is still here and wanted, so no deletion of one is undone. */
function arrivingClips(own: Recording, theirs: BackupClip[], keepsOthersClips: boolean) {
  // Version 1 cut disowned snoring out of what was measured.
  const isUncut = (clip: BackupClip) =>
    own.facts.detectorVersion > 1 ||
    own.measurements.episodes.some((episode) => without(clip, episode).length === 0);
  const missing = theirs.filter(
    (clip) => !own.clips.some((kept) => overlaps(kept, clip)) && isUncut(clip),
  );
  return keptClips(own, withoutClipsOf('disowned', own, missing), keepsOthersClips);
}

export function withLocalTags(theirs: Recording, localIdOf: LocalIdOf): Recording {
  const { facts, corrections } = theirs;
  const local = (ids: string[]) => sortedSet(ids.flatMap((id) => localIdOf(id) ?? []));
  const erased = { ...corrections.erased, factorIds: local(corrections.erased.factorIds) };
  return {
    ...theirs,
    facts: { ...facts, factorIds: local(facts.factorIds) },
    corrections: { ...corrections, erased },
  };
}

export function mergeRecording(
  own: Recording,
  theirs: BackupRecording,
  { localIdOf, nightNote, keepsOthersClips }: Surroundings,
): Merged {
  const note = mergedNote(own, theirs.facts.note, nightNote);
  const tags = arrivingTags(own, theirs.facts.factorIds, localIdOf);
  const withOwnClips: Recording = {
    facts: { ...own.facts, note, factorIds: [...own.facts.factorIds, ...tags] },
    corrections: mergedCorrections(own.corrections, theirs.corrections),
    measurements: own.isDamaged ? theirs.measurements : own.measurements,
    clips: own.clips,
  };
  const theirClips = theirs.clips.map((clip) =>
    own.corrections.erased.stars.includes(clip.startSec) ? { ...clip, starred: false } : clip,
  );
  const newClips = arrivingClips(withOwnClips, theirClips, keepsOthersClips);
  const newlyStarred = own.clips.filter(
    ({ startSec, starred }) =>
      !starred && theirClips.some((clip) => clip.starred && clip.startSec === startSec),
  );
  const clips = own.clips
    .map((clip) => (newlyStarred.includes(clip) ? { ...clip, starred: true } : clip))
    .concat(newClips)
    .sort((a, b) => a.startSec - b.startSec);
  return {
    recording: withErasures(own, { ...withOwnClips, clips }),
    newClips,
    isUpdated:
      own.isDamaged ||
      note !== own.facts.note ||
      marksOf(withOwnClips.corrections).join() !== marksOf(own.corrections).join() ||
      tags.length + newlyStarred.length > 0,
  };
}
