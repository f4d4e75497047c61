import type { BedroomClock } from '@/types/recordings';
import { clockFaceAt } from '@/utils/bedroomClock';

import { i18n } from './index';

export interface Region {
  /** Such as "GB". It orders dates and picks the decimal mark, whatever the app's language. */
  code: string | null;
  /** Null where the system does not tell. */
  uses24hourClock: boolean | null;
}

export type Formats = ReturnType<typeof createFormats>;
export type DateStyle = keyof typeof DATE_STYLES;

const DATE_STYLES = {
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Keeps a figure and its unit on one line. */
export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

/**
 * Hermes has only part of Intl and ignores the phone's 24-hour switch, so Intl writes dates and
 * numbers, and our own phrases write clock times, durations and units.
 */
export function createFormats(language: string, region: Region) {
  const t = i18n.getFixedT(language, 'common', 'format');
  const locale = region.code ? `${language}-${region.code}` : language;
  const uses24hourClock =
    region.uses24hourClock ??
    new Date(2000, 0, 1, 13).toLocaleTimeString(locale, { hour: 'numeric' }).includes('13');
  // Making a formatter costs far more than using one.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Intl.NumberFormat[] = [];

  function number(value: number, maxDecimals = 0): string {
    numberFormats[maxDecimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: maxDecimals,
    });
    return numberFormats[maxDecimals].format(value);
  }

  function clock(hour: number, minute: number | null): string {
    if (uses24hourClock) return `${twoDigits(hour)}:${twoDigits(minute ?? 0)}`;
    const parts = { period: t(hour < 12 ? 'am' : 'pm'), hour: hour % 12 || 12 };
    return minute === null ? t('hour', parts) : t('time', { ...parts, minute: twoDigits(minute) });
  }

  function nightTime(night: BedroomClock, sec = 0): string {
    const time = clockFaceAt(night, sec);
    return clock(time.getUTCHours(), time.getUTCMinutes());
  }

  function minutes(totalMin: number): string {
    const whole = Math.round(totalMin);
    const parts = { hours: Math.floor(whole / 60), minutes: whole % 60 };
    if (parts.hours === 0) return t('minutes', parts);
    return parts.minutes === 0 ? t('hours', parts) : t('hoursMinutes', parts);
  }

  return {
    uses24hourClock,
    number,
    /** "45 min", "7 h 12 min". */
    minutes,

    /** A YYYY-MM-DD date, by default as "Thu, Jan 7". */
    date(isoDate: string, style: DateStyle = 'medium'): string {
      dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
      return dateFormats[style].format(new Date(`${isoDate}T12:00:00Z`));
    },

    /** An HH:mm setting as "6:30 AM" or "06:30". */
    timeOfDay: (time: string) => clock(Number(time.slice(0, 2)), Number(time.slice(3))),

    /** The clock time, where the night was recorded, `sec` after its start. */
    nightTime,

    /** "11:00 PM – 6:30 AM", or one time where both ends read the same. */
    nightTimes(night: BedroomClock, fromSec: number, toSec: number): string {
      const [from, to] = [nightTime(night, fromSec), nightTime(night, toSec)];
      return from === to ? from : `${from} – ${to}`;
    },

    /** A night's time without minutes, for an axis: "2 AM" or "02:00". */
    nightHour: (night: BedroomClock, sec = 0) => clock(clockFaceAt(night, sec).getUTCHours(), null),

    /** "12 s" under a minute, and otherwise as `minutes`. */
    duration(sec: number): string {
      const seconds = Math.round(sec);
      return seconds > 0 && seconds < 60 ? t('seconds', { seconds }) : minutes(sec / 60);
    },

    /** "4:05", "7:12:05". Showing a zero for the hours keeps it from reading as a clock time. */
    timer(sec: number, withHours = sec >= 3600): string {
      const whole = Math.floor(sec);
      const hours = Math.floor(whole / 3600);
      const mins = Math.floor(whole / 60) % 60;
      return `${withHours ? `${hours}:${twoDigits(mins)}` : mins}:${twoDigits(whole % 60)}`;
    },

    /** Takes 0 to 100. Under 1 it keeps a decimal, so that a little does not read as none. */
    percent: (pct: number) =>
      pct > 0 && pct < 0.1 ? `<${number(0.1, 1)}%` : `${number(pct, pct < 1 ? 1 : 0)}%`,

    decibels: (db: number) => `${number(db)} dB`,

    /** "+12", "−3.5", "0". */
    signed(value: number, maxDecimals = 0): string {
      const size = number(Math.abs(value), maxDecimals);
      return size === number(0) ? size : `${value < 0 ? '−' : '+'}${size}`;
    },

    bytes(count: number): string {
      if (count >= 1e9) return `${number(count / 1e9, 1)} GB`;
      return count >= 1e6 ? `${number(count / 1e6, 1)} MB` : `${number(Math.ceil(count / 1e3))} KB`;
    },
  };
}

let phoneRegion: Region = { code: null, uses24hourClock: null };
const formatsByLocale: Record<string, Formats> = {};

export function setRegion(region: Region): void {
  phoneRegion = region;
}

/** For the app's language and the phone's region. Screens call `useFormats` instead. */
export function currentFormats(): Formats {
  const key = `${i18n.language} ${phoneRegion.code} ${phoneRegion.uses24hourClock}`;
  return (formatsByLocale[key] ??= createFormats(i18n.language, phoneRegion));
}
