import type { RecordingDetail } from '@/types/recordings';

// Frozen: released databases and backups hold this layout.

const GAP_REASONS = ['microphoneBusy', 'noAudio', 'detectorFailed', 'chime'] as const;

/** LEB128: seven bits a byte, low bits first. Each call of the result gives the next value. */
function readVarints(bytes: Uint8Array): () => number {
  let position = 0;
  return () => {
    let value = 0;
    for (let shift = 0; shift < 28; shift += 7) {
      const byte = bytes[position++];
      if (byte === undefined) break;
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value;
    }
    throw new Error('A packed number has no end.');
  };
}

export function unpackVersion1(bytes: Uint8Array): RecordingDetail {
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
    starred: false,
  }));
  return {
    measurements: {
      elapsedSec,
      listenedSec,
      minuteMaxDb,
      minuteRoomDb: [],
      episodes,
      gaps,
      voiceprints: [],
    },
    clips,
  };
}
