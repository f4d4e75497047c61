import { reportOf } from '@/data/night/report';
import { nightRecord } from '@/tools/simulation/records';

export const episode = (startSec: number, durationSec: number, meanDb = 55) => ({
  startSec,
  durationSec,
  meanDb,
  peakDb: meanDb + 5,
  confidence: 0.9,
});

/** 22:40 in Kathmandu, whose hours do not begin with UTC's. */
const KATHMANDU = { startedAt: '2027-01-05T16:55:00.000Z', utcOffsetMin: 345 };

/** 11 PM in New York, on the nights that summer time ends and begins. */
export const FALL_BACK = {
  startedAt: '2027-11-07T03:00:00.000Z',
  utcOffsetMin: -240,
  clockShifts: [{ atSec: 3 * 3600, byMin: -60 }],
};
export const SPRING_FORWARD = {
  startedAt: '2027-03-14T04:00:00.000Z',
  utcOffsetMin: -300,
  clockShifts: [{ atSec: 3 * 3600, byMin: 60 }],
};

/** A recording in a 30 dB room, each of whose minutes is as loud as its snoring. */
export function recording(minutes: number, measured = {}, { corrections = {}, ...facts } = {}) {
  const record = nightRecord({ minutes, episodes: 0, ...KATHMANDU, ...facts });
  const minuteMaxDb = Array(minutes).fill(33);
  for (const { startSec, durationSec, peakDb } of measured.episodes ?? []) {
    for (let at = Math.floor(startSec / 60); at * 60 < startSec + durationSec; at++) {
      minuteMaxDb[at] = Math.max(minuteMaxDb[at], peakDb);
    }
  }
  return {
    ...record,
    corrections: { ...record.corrections, ...corrections },
    measurements: { ...record.measurements, minuteMaxDb, ...measured },
  };
}

export const report = (...shape) => reportOf([recording(...shape)]);
