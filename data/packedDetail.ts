import { GAP_REASONS, type Span } from '@/types/detection';
import type { NightRecord } from '@/types/records';
import { toTenths } from '@/utils/spans';

import { packVarints, readVarints } from './varints';

// The layout is described in docs/storage.md. Changing it needs a migration.

export type RecordingDetail = Pick<NightRecord, 'measurements' | 'clips'>;

export function packDetail({ measurements, clips }: RecordingDetail): Uint8Array {
  const { elapsedSec, listenedSec, minuteMaxDb, episodes, gaps } = measurements;
  const values = [toTenths(elapsedSec), toTenths(listenedSec), minuteMaxDb.length];
  for (const db of minuteMaxDb) values.push(db === null ? 0 : Math.max(0, db) * 2 + 1);

  function packSpans<T extends Span>(spans: T[], fieldsOf: (span: T) => number[]): void {
    values.push(spans.length);
    let end = 0;
    for (const span of spans) {
      const start = toTenths(span.startSec);
      const duration = toTenths(span.durationSec);
      values.push(start - end, duration, ...fieldsOf(span));
      end = start + duration;
    }
  }

  packSpans(episodes, ({ peakDb, meanDb, confidence }) => [
    meanDb * 2,
    (peakDb - meanDb) * 2,
    confidence * 100,
  ]);
  packSpans(gaps, ({ reason }) => [GAP_REASONS.indexOf(reason)]);
  packSpans(clips, ({ sizeBytes }) => [sizeBytes]);
  return packVarints(values);
}

export function unpackDetail(bytes: Uint8Array): RecordingDetail {
  const next = readVarints(bytes);

  function unpackSpans<T>(withFields: (startSec: number, durationSec: number) => T): T[] {
    let end = 0;
    return Array.from({ length: next() }, () => {
      const start = end + next();
      const duration = next();
      end = start + duration;
      return withFields(start / 10, duration / 10);
    });
  }

  const elapsedSec = next() / 10;
  const listenedSec = next() / 10;
  const minuteMaxDb = Array.from({ length: next() }, () => {
    const value = next();
    return value === 0 ? null : (value - 1) / 2;
  });
  const episodes = unpackSpans((startSec, durationSec) => {
    const meanDb = next() / 2;
    return { startSec, durationSec, meanDb, peakDb: meanDb + next() / 2, confidence: next() / 100 };
  });
  const gaps = unpackSpans((startSec, durationSec) => ({
    startSec,
    durationSec,
    reason: GAP_REASONS[next()] ?? 'noAudio',
  }));
  const clips = unpackSpans((startSec, durationSec) => ({
    startSec,
    durationSec,
    sizeBytes: next(),
  }));
  return { measurements: { elapsedSec, listenedSec, minuteMaxDb, episodes, gaps }, clips };
}
