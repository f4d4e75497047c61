import type { ServiceContext } from '../context';
import { TransferError } from './problems';

export interface JobOptions {
  /** From 0 to 1, in whole percent. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Reports progress, and throws if the work must not go on. */
export type Checkpoint = (fraction: number) => void;

/**
 * Long work takes no lock, so that it never holds up a night or a deletion. It gives way instead,
 * at its next checkpoint after any change to the stored nights.
 */
export function beginJob(
  { nightsChanged }: ServiceContext,
  { onProgress, signal }: JobOptions,
): Checkpoint {
  const changesAtStart = nightsChanged.calls;
  let shownPct = -1;
  return (fraction) => {
    if (signal?.aborted) throw new TransferError('cancelled');
    if (nightsChanged.calls !== changesAtStart) throw new TransferError('nightsChanged');
    const pct = Math.floor(fraction * 100);
    if (pct <= shownPct) return;
    shownPct = pct;
    onProgress?.(pct / 100);
  };
}
