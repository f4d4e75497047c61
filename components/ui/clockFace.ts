import { minutesInDay } from 'date-fns/constants';

/** A time as it is being typed. A 24-hour clock has no period. */
export interface ClockFace {
  hour: string;
  minute: string;
  period: 'am' | 'pm' | null;
}

export type ClockField = 'hour' | 'minute';

const MINUTE_STEP = 5;
/** Valid on both kinds of clock. */
const FIRST_DIGITS = { hour: '12', minute: '00' };

const isDigit = (code: number) => /\p{Nd}/u.test(String.fromCodePoint(code));

/** The digits of any script as 0 to 9. Unicode lists each script's ten in order. */
export function digitsIn(typed: string): string {
  const codes = Array.from(typed, (character) => character.codePointAt(0)!).filter(isDigit);
  const valueOf = (code: number): number => (isDigit(code - 1) ? (valueOf(code - 1) + 1) % 10 : 0);
  return codes.map(valueOf).join('');
}

function timeAt(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function minuteOfDayOn({ hour, minute, period }: ClockFace): number {
  const hours = period ? (Number(hour) % 12) + (period === 'pm' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

function isInRange(face: ClockFace, field: ClockField): boolean {
  const hours = face.period ? /^(0?[1-9]|1[0-2])$/ : /^([01]?\d|2[0-3])$/;
  return (field === 'hour' ? hours : /^[0-5]?\d$/).test(face[field]);
}

export function faceOf(time: string, uses24hourClock: boolean): ClockFace {
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  if (uses24hourClock) return { hour, minute, period: null };
  return { hour: String(Number(hour) % 12 || 12), minute, period: Number(hour) < 12 ? 'am' : 'pm' };
}

/** HH:mm, or null while the digits are not a time. */
export function timeOn(face: ClockFace): string | null {
  return isInRange(face, 'hour') && isInRange(face, 'minute') ? timeAt(minuteOfDayOn(face)) : null;
}

/** A field is full and out of range, so more typing cannot mend it. */
export function isMistyped(face: ClockFace): boolean {
  return (['hour', 'minute'] as const).some(
    (field) => face[field].length === 2 && !isInRange(face, field),
  );
}

/**
 * Moves by an hour, or to the next multiple of five minutes, and round the clock. Digits that are
 * out of range never carry into the other field.
 */
export function stepped(face: ClockFace, field: ClockField, direction: 1 | -1): ClockFace {
  if (!isInRange(face, field)) return { ...face, [field]: FIRST_DIGITS[field] };
  if (timeOn(face) === null) {
    const mended = { ...face, ...FIRST_DIGITS, [field]: face[field] };
    return { ...face, [field]: stepped(mended, field, direction)[field] };
  }
  const now = minuteOfDayOn(face);
  const round = direction > 0 ? Math.floor : Math.ceil;
  const next =
    field === 'hour' ? now + 60 * direction : (round(now / MINUTE_STEP) + direction) * MINUTE_STEP;
  return faceOf(timeAt((next + minutesInDay) % minutesInDay), face.period === null);
}
