import { partsOf } from '@/data/night/slots';
import { joinParts } from '@/detection/voices/parts';
import type { EpisodePart, Span } from '@/types/detection';
import type { Claim, RecordingFacts } from '@/types/recordings';
import type { Clip, Night, NightReport, ReportedRecording, Standing } from '@/types/records';
import { VOICES, type Voice, type VoiceSettings } from '@/types/voices';
import { maxBy, sumOf } from '@/utils/numbers';
import { overlaps, sharedSec } from '@/utils/spans';

export interface JudgedPart extends Span, EpisodePart {
  standing: Standing;
}

export interface HeardVoice {
  voice: Voice;
  firstSec: number;
  snoreSec: number;
  meanDb: number;
  sample: Clip | undefined;
}

/** All of a night's snoring in time order, whether it counts or not. */
export function allPartsOf({ episodes, uncountedEpisodes }: NightReport): JudgedPart[] {
  return [...episodes, ...uncountedEpisodes]
    .sort((a, b) => a.startSec - b.startSec)
    .flatMap((episode) =>
      partsOf(episode).map((part) => ({ ...part, standing: episode.standing })),
    );
}

export function voicesIn(report: NightReport, recording: ReportedRecording): HeardVoice[] {
  const all = allPartsOf(report).filter((part) => overlaps(part, recording));
  const clips = [...report.clips, ...report.uncountedClips].sort((a, b) => a.startSec - b.startSec);
  return VOICES.flatMap((voice) => {
    const parts = all.filter((part) => part.voice === voice);
    if (!parts[0]) return [];
    return {
      voice,
      firstSec: parts[0].startSec,
      snoreSec: sumOf(parts, ({ durationSec }) => durationSec),
      meanDb: joinParts(parts).meanDb,
      sample: maxBy(
        clips.filter((clip) => clip.recordingId === recording.id && clip.voice === voice),
        (clip) => sumOf(parts, (part) => sharedSec(part, clip)),
      ),
    };
  });
}

export function uncountedSec({ uncountedEpisodes }: NightReport, standing: Standing): number {
  return sumOf(uncountedEpisodes, (each) => (each.standing === standing ? each.durationSec : 0));
}

/** How much snoring a claim would add to what counts, or take from it. */
export function claimableSec({ episodes, uncountedEpisodes }: NightReport, claim: Claim): number {
  return sumOf(claim.isOwn ? uncountedEpisodes : episodes, (episode) =>
    episode.standing === 'awake' ? 0 : sharedSec(episode, claim),
  );
}

/** Snoring that the user took for their own, though its voice is somebody else's. */
export function reclaimedSec({ episodes, recordings }: NightReport): number {
  return sumOf(recordings, ({ voiceChoice, ...span }) => {
    if (!voiceChoice) return 0;
    const parts = episodes.flatMap(partsOf);
    const others = parts.filter(({ voice }) => voice && !voiceChoice.own.includes(voice));
    return sumOf(others, (part) => sharedSec(part, span));
  });
}

export type Sharing = Pick<VoiceSettings, 'sharesRoom' | 'sharedSince'>;

export function wasShared({ startedAt }: RecordingFacts, { sharesRoom, sharedSince }: Sharing) {
  return sharesRoom === true && startedAt >= (sharedSince ?? startedAt);
}

/** Until the user has said whether they share the room, only a second voice is cause for doubt. */
export function mayIncludeOthers(night: Night, sharing: Sharing): boolean {
  if (!night.score) return false;
  if (sharing.sharesRoom === null) return night.undecidedVoices > 1;
  return night.undecidedVoices > 0 && wasShared(night, sharing);
}
