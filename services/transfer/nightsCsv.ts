import Papa from 'papaparse';

import { listNights } from '@/data/nightQueries';
import { countNights } from '@/data/transfer';
import { i18n } from '@/i18n';
import { factorLabel } from '@/i18n/factorNames';
import type { FileSink } from '@/types/adapters';
import type { Factor, Night } from '@/types/records';
import { clockFaceAt } from '@/utils/bedroomClock';

import type { ServiceContext } from '../context';
import { beginJob, type JobOptions } from './job';
import { elapsedSecOf, exclusionOf } from './nightFacts';

const PAGE_NIGHTS = 500;
// Papa Parse's own pattern misses text of several lines, leading spaces and full-width signs.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** People's spreadsheets refer to these by place, so only append. */
const COLUMNS = [
  'date',
  'start',
  'end',
  'utcOffset',
  'state',
  'score',
  'listenedMin',
  'snoreMin',
  'snorePct',
  'meanDb',
  'peakDb',
  'delayMin',
  'sensitivity',
  'factors',
  'note',
  'uncounted',
  'recordings',
  'asleep',
  'woke',
  'roomDb',
  'nudges',
  'detectorVersion',
] as const;

type Cell = string | number | null;

/** What the phone's clock showed, in a form that spreadsheets read as a time. */
function clockTime(night: Night, sec: number | null): Cell {
  return sec === null ? null : clockFaceAt(night, sec).toISOString().slice(0, 16).replace('T', ' ');
}

function oneDecimal(value: number | null): Cell {
  return value === null ? null : Number(value.toFixed(1));
}

function rowOf(night: Night, factors: Factor[], now: Date): Cell[] {
  const uncounted = exclusionOf(night, now);
  const cells: Record<(typeof COLUMNS)[number], Cell> = {
    date: night.nightDate,
    start: clockTime(night, 0),
    end: clockTime(night, elapsedSecOf(night)),
    utcOffset: night.utcOffsetMin / 60,
    state: i18n.t(night.state === 'interrupted' ? 'partialNight' : 'transfer:csv.finished'),
    score: night.score,
    listenedMin: night.listenedMin,
    snoreMin: oneDecimal(night.snoreMin),
    snorePct: oneDecimal(night.snorePct),
    meanDb: oneDecimal(night.meanDb),
    peakDb: night.peakDb,
    delayMin: night.delayMin,
    sensitivity: i18n.t(`sensitivity.${night.sensitivity}`),
    factors: factors
      .filter((factor) => night.factorIds.includes(factor.id))
      .map((factor) => factorLabel(factor))
      .join(' | '),
    note: night.note,
    uncounted: uncounted && i18n.t(`transfer:csv.uncounted.${uncounted}`),
    recordings: night.recordingCount,
    asleep: clockTime(night, night.asleepSec),
    woke: clockTime(night, night.wokeSec),
    roomDb: night.roomDb,
    nudges: i18n.t(night.nudgesOn ? 'transfer:csv.on' : 'transfer:csv.off'),
    detectorVersion: night.detectorVersion,
  };
  return COLUMNS.map((column) => cells[column]);
}

/** One row a night, newest first. Resolves with the number of nights. */
export async function writeNightsCsv(
  context: ServiceContext,
  sink: FileSink,
  options: JobOptions,
): Promise<number> {
  const { database, stores, clock } = context;
  const now = new Date(clock.now());
  const checkpoint = beginJob(context, options);
  const write = (text: string) => sink.write(new TextEncoder().encode(text));
  const linesOf = (rows: Cell[][]) =>
    `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

  // Without the mark, Excel reads UTF-8 in the system's legacy encoding.
  await write(Papa.BYTE_ORDER_MARK);
  await write(linesOf([COLUMNS.map((column) => i18n.t(`transfer:csv.columns.${column}`))]));
  const { factors } = stores.factors.getState();
  const total = await database.read(countNights);
  for (let done = 0; done < total; done += PAGE_NIGHTS) {
    checkpoint(done / total);
    const nights = await database.read((db) => listNights(db, PAGE_NIGHTS, done));
    await write(linesOf(nights.map((night) => rowOf(night, factors, now))));
  }
  checkpoint(1);
  return total;
}
