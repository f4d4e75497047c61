import { minutesInDay } from 'date-fns/constants';

/** A time as it is being typed. A 24-hour clock has no period. */
export interface ClockFace {
  hour: string;
  minute: string;
  period: 'am' | 'pm' | null;
}

export type ClockField = 'hour' | 'minute';

const MINUTE_STEP = 5;

function timeAt(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function minuteOfDayOn({ hour, minute, period }: ClockFace): number {
  const hours = period ? (Number(hour) % 12) + (period === 'pm' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

export function faceOf(time: string, uses24hourClock: boolean): ClockFace {
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  if (uses24hourClock) return { hour, minute, period: null };
  return { hour: String(Number(hour) % 12 || 12), minute, period: Number(hour) < 12 ? 'am' : 'pm' };
}

/** HH:mm, or null while the digits are not a time. */
export function timeOn(face: ClockFace): string | null {
  const hours = face.period ? /^(0?[1-9]|1[0-2])$/ : /^([01]?\d|2[0-3])$/;
  return hours.test(face.hour) && /^[0-5]?\d$/.test(face.minute)
    ? timeAt(minuteOfDayOn(face))
    : null;
}

/** Moves by an hour, or to the next multiple of five minutes, and round the clock. */
export function stepped(face: ClockFace, field: ClockField, direction: 1 | -1): ClockFace {
  const now = minuteOfDayOn(face);
  const round = direction > 0 ? Math.floor : Math.ceil;
  const next =
    field === 'hour' ? now + 60 * direction : (round(now / MINUTE_STEP) + direction) * MINUTE_STEP;
  return faceOf(timeAt((next + minutesInDay) % minutesInDay), face.period === null);
}
