import { TICK_SAMPLES, toSec, toTicks } from '@/detection/ticks';
import { gainOf, type Random } from '@/tools/simulation/sounds';
import { SAMPLE_RATE } from '@/types/detection';
import { joinSamples } from '@/utils/pcm';

const BREATH_TICKS = toTicks(2);
const SNORE_POWER_RANGE = 10;

export interface Take {
  samples: Float32Array;
  snoresAt: number[];
}

/** For a snoring recording without marks: each breath's peak within 10 dB of the loudest. */
export function loudPeaks(samples: Float32Array): number[] {
  const powers = Array.from({ length: Math.floor(samples.length / TICK_SAMPLES) }, (_, tick) =>
    samples
      .subarray(tick * TICK_SAMPLES, (tick + 1) * TICK_SAMPLES)
      .reduce((sum, sample) => sum + sample * sample, 0),
  );
  const quietest = powers.reduce((a, b) => Math.max(a, b), 0) / SNORE_POWER_RANGE;
  return powers.flatMap((power, tick) => {
    const first = Math.max(0, tick - BREATH_TICKS);
    const breath = powers.slice(first, tick + BREATH_TICKS);
    const isPeak = first + breath.indexOf(Math.max(...breath)) === tick;
    return isPeak && power > quietest ? [toSec(tick + 0.5)] : [];
  });
}

/** Repeats a recording for about `seconds`, never after quite the same pause or at the same level. */
export function goOn({ samples, snoresAt }: Take, seconds: number, random: Random): Take {
  const parts = [samples];
  const marks = [...snoresAt];
  for (let length = samples.length; length / SAMPLE_RATE < seconds - 2; length += samples.length) {
    const pause = new Float32Array(Math.round(random.between(0, 0.2) * SAMPLE_RATE));
    const gain = gainOf(random.between(-2, 0));
    parts.push(
      pause,
      samples.map((sample) => gain * sample),
    );
    length += pause.length;
    marks.push(...snoresAt.map((sec) => sec + length / SAMPLE_RATE));
  }
  return { samples: joinSamples(parts), snoresAt: marks };
}
