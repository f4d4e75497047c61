import { RING_TICKS } from '../RecentSound';
import { FRAME_TICKS, type Stretch, toTicks } from '../ticks';

/** Talk on both sides of a snore, this near, went on under it. */
export const TALK_REACH_TICKS = toTicks(10);
/** Talk on one side may have, if it is as near as the breath before or after. */
const BREATH_TICKS = toTicks(4);

/** When speech was heard. A loud snore can hide it from the classifier, but not from a listener. */
export class Talk {
  private readonly frameStarts: number[] = [];

  hear(frameStart: number): void {
    this.frameStarts.push(frameStart);
    while (this.frameStarts[0]! < frameStart - RING_TICKS) this.frameStarts.shift();
  }

  mayLieUnder({ start, end }: Stretch): boolean {
    const framesIn = (from: number, to: number) =>
      this.frameStarts.filter((each) => each < to && from < each + FRAME_TICKS).length;
    if (framesIn(start, end) > 0) return true;
    const before = framesIn(start - TALK_REACH_TICKS, start);
    const after = framesIn(end, end + TALK_REACH_TICKS);
    // Even one word lies in two frames, so a lone one is rather a sigh.
    if (before + after < 2) return false;
    return (before > 0 && after > 0) || framesIn(start - BREATH_TICKS, end + BREATH_TICKS) > 0;
  }
}
