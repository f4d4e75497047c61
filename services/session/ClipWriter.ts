import { clipPath } from '@/data/night/clips';
import type { Adapters } from '@/types/adapters';
import type { ClipAudio, Span } from '@/types/detection';
import type { StoredClip } from '@/types/recordings';
import { attempt } from '@/utils/attempt';
import { coalesce } from '@/utils/coalesce';

// Clips stop before the disk is quite full, which leaves room for the night's numbers.
const RESERVED_BYTES = 10e6;

/** Turns the clips that the detector chooses into files, one at a time. */
export class ClipWriter {
  /** Only clips whose files are complete, in time order. */
  stored: StoredClip[] = [];
  private waiting: ClipAudio[] = [];
  /** By each clip's start, the starts of those that have held its place. */
  private readonly forerunners = new Map<number, number[]>();
  private closed = false;

  /** Resolves when no clip is left waiting. */
  readonly drain = coalesce(async () => {
    for (let clip = this.waiting.shift(); clip; clip = this.waiting.shift()) {
      await attempt(this.write.bind(this, clip));
    }
  });

  constructor(
    private readonly recordingId: string,
    private readonly adapters: Pick<Adapters, 'clipStore' | 'device'>,
    private readonly saveRow: () => Promise<void>,
  ) {}

  add(clip: ClipAudio, replaces: Span | null): void {
    if (this.closed) return;
    const forerunners = replaces ? [replaces.startSec, ...this.forerunnersOf(replaces)] : [];
    this.forerunners.set(clip.startSec, forerunners);
    this.waiting = [
      ...this.waiting.filter(({ startSec }) => !forerunners.includes(startSec)),
      clip,
    ];
    void this.drain();
  }

  /** From here on `stored` is final. */
  close(): void {
    this.closed = true;
    this.waiting = [];
  }

  private forerunnersOf(clip: Span): number[] {
    return this.forerunners.get(clip.startSec) ?? [];
  }

  private async write(clip: ClipAudio): Promise<void> {
    const { clipStore, device } = this.adapters;
    const { startSec, durationSec, peakDb } = clip;
    if ((await device.freeBytes()) < RESERVED_BYTES) return;
    // A clip with the same start has the same file, which no row may name while it is rewritten.
    const others = this.stored.filter((other) => other.startSec !== startSec);
    if (others.length < this.stored.length) await this.save(others);
    if (this.closed) return;

    const path = clipPath(this.recordingId, clip);
    const sizeBytes = await clipStore.encode(path, clip.samples);
    if (this.closed) return clipStore.remove(path);

    // The quieter clip goes only now, so that a failed write costs nothing already kept.
    const evicted = others.find((other) => this.forerunnersOf(clip).includes(other.startSec));
    const kept = others.filter((other) => other !== evicted);
    await this.save([...kept, { startSec, durationSec, peakDb, sizeBytes, starred: false }]);
    if (evicted && !this.closed) await clipStore.remove(clipPath(this.recordingId, evicted));
  }

  private async save(clips: StoredClip[]): Promise<void> {
    if (this.closed) return;
    this.stored = clips.sort((a, b) => a.startSec - b.startSec);
    await this.saveRow();
  }
}
