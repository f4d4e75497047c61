import { LANGUAGES } from '@/i18n';
import { NO_CORRECTIONS, type Recording, type RecordingDetail } from '@/types/recordings';
import type { Factor } from '@/types/records';
import type { Trial } from '@/types/trials';
import { zoneShiftsDuring } from '@/utils/bedroomClock';

import { TransferError } from '../problems';
import { couldBeClipsOf, couldBeMeasured, MAX_SOUND_BYTES } from './formats/sound';
import { VERSION_1 } from './formats/version1';
import { VERSION_2 } from './formats/version2';
import type { TravellingSettings } from './travellingSettings';

// Turns the blocks of each version into what the app stores today.

/** Five a day for half a century. */
const MAX_BACKUP_RECORDINGS = 100_000;

export type TravellingFactor = Omit<Factor, 'order' | 'builtIn'>;

export interface Manifest {
  recordingCount: number;
  settings: Partial<TravellingSettings>;
  factors: TravellingFactor[];
  trials: Trial[];
}

const jsonIn = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

function orDamaged<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw new TransferError('damaged', cause);
  }
}

function upgradedManifest(json: unknown) {
  const { nightCount, settings, factors } = VERSION_1.manifest.parse(json);
  return {
    recordingCount: nightCount,
    settings,
    factors: factors.map((factor) => ({ ...factor, everyNight: false })),
    trials: [],
  };
}

function upgradedRecord(json: unknown, { measurements }: RecordingDetail) {
  const facts = VERSION_1.facts.parse(json);
  const clockShifts = zoneShiftsDuring(facts, measurements.elapsedSec);
  return {
    facts: { ...facts, clockShifts, detectorVersion: 1, levelOffsetDb: null, nudgesOn: false },
    corrections: NO_CORRECTIONS,
  };
}

export function parseManifest(version: number, bytes: Uint8Array): Manifest {
  const manifest = orDamaged(() =>
    version === 1 ? upgradedManifest(jsonIn(bytes)) : VERSION_2.manifest.parse(jsonIn(bytes)),
  );
  if (manifest.recordingCount > MAX_BACKUP_RECORDINGS) throw new TransferError('oversized');
  const language = LANGUAGES.find((known) => known === manifest.settings.language) ?? 'system';
  return { ...manifest, settings: { ...manifest.settings, language } };
}

export function parseRecording(version: number, record: Uint8Array, sound: Uint8Array): Recording {
  return orDamaged(() => {
    const { unpack } = version === 1 ? VERSION_1 : VERSION_2;
    if (sound.length > MAX_SOUND_BYTES) throw new RangeError('No night holds this much.');
    const detail = unpack(sound);
    const { measurements, clips } = detail;
    if (!couldBeMeasured(measurements) || !couldBeClipsOf(measurements, clips)) {
      throw new RangeError('This could not have been recorded.');
    }
    const json = jsonIn(record);
    return {
      ...detail,
      ...(version === 1 ? upgradedRecord(json, detail) : VERSION_2.record.parse(json)),
    };
  });
}
