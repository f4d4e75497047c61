import { GAP_REASONS, type Episode, type EpisodePart, type Span } from '@/types/detection';
import type { RecordingDetail } from '@/types/recordings';
import { MAX_NIGHT_SEC } from '@/types/records';
import { toTenths } from '@/utils/spans';

import { BitReader, BitWriter } from './bits';

// The layout is described in docs/storage.md. A change makes a new version beside this one.

/** The usual size in bits of each kind of number. */
const BITS = {
  night: 19,
  count: 4,
  time: 7,
  level: 7,
  step: 3,
  drift: 0,
  percent: 7,
  kind: 1,
  bytes: 16,
};
/** No list of a real night has an entry for every second. */
const MAX_LIST_LENGTH = MAX_NIGHT_SEC;

const fold = (signed: number) => (signed < 0 ? -2 * signed - 1 : 2 * signed);
const unfold = (folded: number) => (folded % 2 ? -(folded + 1) / 2 : folded / 2);

export function packVersion2({ measurements, clips }: RecordingDetail): number[] {
  const writer = new BitWriter();

  function writeList<T>(items: T[], writeItem: (item: T) => void): void {
    writer.write(items.length, BITS.count);
    for (let index = 0; index < items.length; index++) writeItem(items[index]!);
  }

  function writeLevels(levels: (number | null)[], bits: number): void {
    writer.write(levels.length, BITS.count);
    // Every save packs every minute, so this loop calls as little as it can.
    for (let minute = 0, last = 0; minute < levels.length; minute++) {
      const db = levels[minute] ?? null;
      const code = db === null ? 0 : db > 0 ? (db * 2 + 1.5) | 0 : 1;
      writer.write(code === last ? 0 : fold(code - last), bits);
      last = code;
    }
  }

  function writeSpans<T extends Span>(spans: T[], writeRest: (span: T) => void): void {
    let end = 0;
    writeList(spans, (span) => {
      const start = toTenths(span.startSec);
      const duration = toTenths(span.durationSec);
      writer.write(start - end, BITS.time);
      writer.write(duration, BITS.time);
      writeRest(span);
      end = start + duration;
    });
  }

  function writeSnoring({ meanDb, peakDb, voice }: EpisodePart): void {
    writer.write(meanDb * 2, BITS.level);
    writer.write((peakDb - meanDb) * 2, BITS.step);
    writer.write(voice ?? 0, BITS.kind);
  }

  function writePart(part: EpisodePart): void {
    writer.write(toTenths(part.durationSec), BITS.time);
    writeSnoring(part);
  }

  writer.write(toTenths(measurements.elapsedSec), BITS.night);
  writer.write(toTenths(measurements.listenedSec), BITS.night);
  writeLevels(measurements.minuteMaxDb, BITS.step);
  writeLevels(measurements.minuteRoomDb, BITS.drift);
  writeSpans(measurements.episodes, (episode) => {
    writeSnoring(episode);
    writer.write(episode.confidence * 100, BITS.percent);
    writer.write(episode.parts?.length ?? 0, 0);
    episode.parts?.forEach(writePart);
  });
  writeSpans(measurements.gaps, (gap) => writer.write(GAP_REASONS.indexOf(gap.reason), BITS.kind));
  writeList(measurements.voiceprints, (print) =>
    writeList(print, (value) => writer.write(fold(Math.round(value)), BITS.level)),
  );
  writeSpans(clips, ({ sizeBytes, peakDb = 0, starred }) => {
    writer.write(sizeBytes, BITS.bytes);
    writer.write(peakDb * 2, BITS.level);
    writer.write(starred ? 1 : 0, 0);
  });
  return writer.finish();
}

export function unpackVersion2(bytes: Uint8Array): RecordingDetail {
  const reader = new BitReader(bytes);

  function readList<T>(readItem: () => T, length = reader.read(BITS.count)): T[] {
    if (length > MAX_LIST_LENGTH) throw new Error('A packed list is too long.');
    const items = [];
    while (items.length < length) items.push(readItem());
    return items;
  }

  function readLevels(bits: number): (number | null)[] {
    let code = 0;
    return readList(() => ((code += unfold(reader.read(bits))) === 0 ? null : (code - 1) / 2));
  }

  function readSpans<T>(readRest: (startSec: number, durationSec: number) => T): T[] {
    let end = 0;
    return readList(() => {
      const start = end + reader.read(BITS.time);
      const duration = reader.read(BITS.time);
      end = start + duration;
      return readRest(start / 10, duration / 10);
    });
  }

  function readSnoring<T extends EpisodePart>(into: T): T {
    into.meanDb = reader.read(BITS.level) / 2;
    into.peakDb = into.meanDb + reader.read(BITS.step) / 2;
    const voice = reader.read(BITS.kind);
    if (voice === 1 || voice === 2) into.voice = voice;
    return into;
  }

  const readPart = () =>
    readSnoring<EpisodePart>({ durationSec: reader.read(BITS.time) / 10, meanDb: 0, peakDb: 0 });

  const measurements = {
    elapsedSec: reader.read(BITS.night) / 10,
    listenedSec: reader.read(BITS.night) / 10,
    minuteMaxDb: readLevels(BITS.step),
    minuteRoomDb: readLevels(BITS.drift),
    episodes: readSpans((startSec, durationSec) => {
      const episode = readSnoring<Episode>({
        startSec,
        durationSec,
        meanDb: 0,
        peakDb: 0,
        confidence: 0,
      });
      episode.confidence = reader.read(BITS.percent) / 100;
      const partCount = reader.read(0);
      if (partCount > 0) episode.parts = readList(readPart, partCount);
      return episode;
    }),
    gaps: readSpans((startSec, durationSec) => ({
      startSec,
      durationSec,
      reason: GAP_REASONS[reader.read(BITS.kind)] ?? 'noAudio',
    })),
    voiceprints: readList(() => readList(() => unfold(reader.read(BITS.level)))),
  };
  const clips = readSpans((startSec, durationSec) => ({
    startSec,
    durationSec,
    sizeBytes: reader.read(BITS.bytes),
    peakDb: reader.read(BITS.level) / 2 || undefined,
    starred: reader.read(0) === 1,
  }));
  reader.finish();
  return { measurements, clips };
}
