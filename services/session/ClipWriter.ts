import { clipPath } from '@/data/night/clips';
import { MAX_CLIPS } from '@/detection/Clips';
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
  private readonly outrankedStarts = new Set<number>();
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
    if (replaces) this.outrankedStarts.add(replaces.startSec);
    this.waiting = [...this.waiting.filter((other) => !this.isOutranked(other)), clip];
    void this.drain();
  }

  /** From here on `stored` is final. */
  close(): void {
    this.closed = true;
    this.waiting = [];
  }

  private isOutranked(clip: Span): boolean {
    return this.outrankedStarts.has(clip.startSec);
  }

  private async write({ startSec, durationSec, samples }: ClipAudio): Promise<void> {
    const { clipStore, device } = this.adapters;
    if ((await device.freeBytes()) < RESERVED_BYTES) return;
    const path = clipPath(this.recordingId, { startSec, durationSec });
    const sizeBytes = await clipStore.encode(path, samples);
    if (this.closed) return clipStore.remove(path);

    // The quieter clip goes only now, so that a failed write costs nothing already kept.
    const evicted =
      this.stored.length >= MAX_CLIPS && this.stored.find((clip) => this.isOutranked(clip));
    const kept = this.stored.filter((clip) => clip !== evicted);
    this.stored = [...kept, { startSec, durationSec, sizeBytes, starred: false }];
    if (!evicted) return;
    await this.saveRow();
    if (!this.closed) await clipStore.remove(clipPath(this.recordingId, evicted));
  }
}
