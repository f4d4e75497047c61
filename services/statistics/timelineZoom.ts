import type { Span } from '@/types/detection';
import { clamp } from '@/utils/numbers';

const ZOOMS_SEC = [2 * 3600, 30 * 60, 5 * 60];
/** A smaller step would look like no zoom at all. */
const LEAST_STEP = 1.5;

/** The next length to show, going in (1) or out (−1). Undefined where there is none. */
export function nextZoomSec(night: Span, view: Span, direction: 1 | -1): number | undefined {
  const lengths = [
    night.durationSec,
    ...ZOOMS_SEC.filter((sec) => sec * LEAST_STEP <= night.durationSec),
  ];
  return lengths[lengths.indexOf(view.durationSec) + direction];
}

/** A view with a moment in its middle, or as near to it as the night's ends allow. */
export function viewAround(night: Span, sec: number, durationSec: number): Span {
  const startSec = clamp(Math.round(sec - durationSec / 2), 0, night.durationSec - durationSec);
  return { startSec, durationSec };
}
