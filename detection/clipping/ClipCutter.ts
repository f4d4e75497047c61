import { type Clips, type Draft, type Lead, MAX_CLIP_SEC, type VoiceAt } from '../Clips';
import { roundDb } from '../decibels';
import type { Candidate, Snore } from '../OpenEpisode';
import type { RecentSound } from '../RecentSound';
import { joinStretches, type Stretch, TICK_SAMPLES, toTicks } from '../ticks';
import { Talk, TALK_REACH_TICKS } from './Talk';

const CLIP_TICKS = toTicks(MAX_CLIP_SEC);
/** A better clip of an episode that goes on waits this long, as a still better one often follows. */
const IMPROVE_AFTER_TICKS = toTicks(300);

interface Heard {
  snore: Snore;
  episode: Candidate;
}

/** The 30 s of an episode that lie around a snore, as far as the episode is known. */
function windowOf({ snore, episode }: Heard): Stretch {
  const latest = Math.min(snore.peakTick - CLIP_TICKS / 2, episode.end - CLIP_TICKS);
  const start = Math.max(episode.start, latest);
  return { start, end: Math.min(episode.end, start + CLIP_TICKS) };
}

/**
 * Cuts the stretch around each episode's loudest snore while that is still in memory. An episode's
 * first clip is handed over as soon as it is proven, so that a kill in unbroken snoring leaves one.
 */
export class ClipCutter {
  readonly talk = new Talk();
  /** The snores that a clip may still hold. The first `weighed` cannot become its peak any more. */
  private readonly heard: Heard[] = [];
  private weighed = 0;
  private drafts: (Draft & { dueTick: number })[] = [];

  constructor(
    private readonly sound: RecentSound,
    private readonly clips: Clips,
    private readonly voiceAt: VoiceAt,
  ) {}

  get neededSince(): number {
    return this.heard.length > 0 ? this.heard[0]!.snore.start : Infinity;
  }

  hear(snore: Snore, episode: Candidate): void {
    if (snore.witnesses > 0 && !snore.isOverlaid) this.heard.push({ snore, episode });
  }

  /** Says that every frame which starts before `tick` has had its verdict. */
  advance(tick: number): void {
    if (this.heard.length > 0) this.weighUntil(tick - TALK_REACH_TICKS);
    if (this.drafts.length > 0) this.handOverDue(tick - TALK_REACH_TICKS);
  }

  private weighUntil(tick: number): void {
    const { heard } = this;
    for (; this.weighed < heard.length; this.weighed++) {
      const window = windowOf(heard[this.weighed]!);
      if (window.end > tick) break;
      this.weigh(heard[this.weighed]!, window);
    }
    const neededSince = (heard[this.weighed]?.snore.start ?? Infinity) - CLIP_TICKS;
    for (; heard.length > 0 && heard[0]!.snore.end < neededSince; this.weighed--) heard.shift();
  }

  private weigh({ snore, episode }: Heard, window: Stretch): void {
    const lead: Lead = { episode, peakTick: snore.peakTick, peakDb: roundDb(snore.peakDb) };
    const rival = this.drafts.find((draft) => this.clips.areRivals(draft, lead));
    if (rival && rival.peakDb >= lead.peakDb) return;
    if (!this.clips.wouldKeep(lead) || this.talk.mayLieUnder(snore)) return;

    // Every sound lies in two frames at least. One that only a single frame took may be a word.
    const snores = this.heard
      .map((each) => each.snore)
      .filter((each) => each === snore || (each.witnesses > 1 && !this.talk.mayLieUnder(each)));
    const dueTick = this.clips.holdsRivalOf(lead) ? lead.peakTick + IMPROVE_AFTER_TICKS : 0;
    this.drafts = this.drafts.filter((draft) => draft !== rival);
    this.drafts.push({ ...lead, dueTick, pieces: this.copy(snores, window) });
  }

  private copy(snores: Stretch[], window: Stretch): Draft['pieces'] {
    return joinStretches(snores).flatMap((snore) => {
      const [start, end] = [Math.max(snore.start, window.start), Math.min(snore.end, window.end)];
      if (start >= end) return [];
      const samples = new Float32Array((end - start) * TICK_SAMPLES);
      this.sound.read(start, samples);
      return { start, end, samples };
    });
  }

  private handOverDue(tick: number): void {
    for (let at = 0; at < this.drafts.length; at++) {
      const draft = this.drafts[at]!;
      const { proof, end } = draft.episode;
      if (proof === 'awaited' || (draft.dueTick > tick && end > tick)) continue;
      this.drafts.splice(at--, 1);
      if (proof === 'missed') continue;
      // Voices are surer now than when it was cut.
      const voice = this.voiceAt(draft.peakTick);
      const holdsPeak = ({ start, end }: Stretch) =>
        start <= draft.peakTick && draft.peakTick < end;
      const pieces = draft.pieces.filter(
        (each) => holdsPeak(each) || this.voiceAt(each.start) === voice,
      );
      this.clips.offer({ ...draft, pieces });
    }
  }
}
