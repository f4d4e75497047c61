import { HEAVY_FROM_DB, MODERATE_FROM_DB, type Intensity } from '@/detection/score';
import { i18n } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { HEAVY_FROM_SCORE, MODERATE_FROM_SCORE, palette } from '@/theme/palette';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { clamp } from '@/utils/numbers';

import { roundTimes, timelineOf } from '../../statistics/timeline';
import { element } from './markup';
import type { SummaryPage } from './wording';

// The charts are SVG, because printing drops CSS backgrounds.

const SCORES = { width: 698, left: 24, right: 640, baseline: 96, height: 84, maxBarWidth: 14 };
const NIGHT = { width: 337, left: 34, baseline: 76, lane: 16, lowDb: 20, highDb: 90 };
const NIGHT_RULES_DB = [30, 50, 70];
/** The room that one label needs. */
const ROOM = { score: 16, date: 96, time: 48 };
/** Thickness tells them apart on a page printed in grey. */
const BAND_THICKNESS: Record<Intensity, number> = { light: 4, moderate: 8, heavy: 12 };
const UNCOUNTED_FILL = `fill="${palette.slate}" fill-opacity="0.25"`;

const t = i18n.getFixedT(null, 'transfer', 'summary.legend');

const label = (text: string | number, x: number, y: number, anchor = 'middle') =>
  element('text', text, `x="${x}" y="${y}" text-anchor="${anchor}"`);
const rule = (from: number, to: number, y: number) =>
  `<path d="M${from} ${y}H${to}" stroke="${palette.textSoft}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${fill}/>`;
const filled = (color: string) => `fill="${color}"`;
const picture = (width: number, height: number, parts: string[]) =>
  `<svg width="${width}" viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>`;

export function scoreChart({ bars }: SummaryPage['trend']): string {
  const { width, left, right, baseline, height, maxBarWidth } = SCORES;
  const slot = (right - left) / bars.length;
  const barWidth = Math.min(maxBarWidth, 0.7 * slot);
  const datedEvery = Math.ceil(ROOM.date / slot);
  const yOf = (score: number) => baseline - (score * height) / 100;

  const edges = [0, MODERATE_FROM_SCORE, HEAVY_FROM_SCORE, 100];
  const grid = edges.map(
    (score) => rule(left, width, yOf(score)) + label(score, left - 6, yOf(score) + 3, 'end'),
  );
  const bands = (['light', 'moderate', 'heavy'] as const).map((band, at) =>
    label(i18n.t(`band.${band}`), width, yOf((edges[at]! + edges[at + 1]!) / 2) + 3, 'end'),
  );
  const columns = bars.map(({ score, label: date }, index) => {
    const [x, y] = [left + (index + 0.5) * slot, yOf(score)];
    return (
      box(x - barWidth / 2, y, barWidth, baseline - y, filled(palette.blue)) +
      (slot >= ROOM.score ? label(score, x, y - 3) : '') +
      (index % datedEvery === 0 ? label(date, x, baseline + 12) : '')
    );
  });
  return picture(width, baseline + 15, [...grid, ...bands, ...columns]);
}

/** Every night is drawn to one scale, so that two can be compared by eye. */
export function nightChart(report: NightReport, formats: Formats): string {
  const { width, left, baseline, lane, lowDb, highDb } = NIGHT;
  const { lengthSec, levelsDb, bands, delay, gaps } = timelineOf(report);
  const widthOf = (sec: number) => ((width - left) * sec) / lengthSec;
  const yOf = (db: number) => baseline * clamp((highDb - db) / (highDb - lowDb), 0, 1);
  const across = ({ startSec, durationSec }: Span, y: number, height: number, fill: string) =>
    box(left + widthOf(startSec), y, widthOf(durationSec), height, fill);

  const steps = levelsDb.map((db) => `V${yOf(db ?? 0)}h${widthOf(lengthSec / levelsDb.length)}`);
  const { stepSec, times } = roundTimes(report, (width - left) / ROOM.time);
  const timeAt = stepSec < 3600 ? formats.nightTime : formats.nightHour;
  return picture(width, baseline + lane + 14, [
    ...NIGHT_RULES_DB.map(
      (db) =>
        rule(left, width, yOf(db)) + label(formats.decibels(db), left - 4, yOf(db) + 3, 'end'),
    ),
    `<path d="M${left} ${baseline}${steps.join('')}V${baseline}z" ${filled(palette.periwinkle)}/>`,
    ...bands.map((band) => {
      const thickness = BAND_THICKNESS[band.intensity];
      return across(
        band,
        baseline + (lane - thickness) / 2,
        thickness,
        filled(palette[band.intensity]),
      );
    }),
    ...[...delay, ...gaps, ...report.awake].map((span) =>
      across(span, 0, baseline + lane, UNCOUNTED_FILL),
    ),
    rule(left, width, baseline + lane),
    ...times.map((sec) =>
      label(timeAt(report.night, sec), left + widthOf(sec), baseline + lane + 11),
    ),
  ]);
}

export function nightLegend(): string {
  const entry = (text: string, thickness: number, fill: string) =>
    `<li>${picture(12, 12, [box(0, 6 - thickness / 2, 12, thickness, fill)])}${element('span', text)}</li>`;
  const limits = { moderate: MODERATE_FROM_DB, heavy: HEAVY_FROM_DB };
  const entries = [
    entry(t('sound'), 12, filled(palette.periwinkle)),
    ...(Object.keys(BAND_THICKNESS) as Intensity[]).map((intensity) =>
      entry(t(intensity, limits), BAND_THICKNESS[intensity], filled(palette[intensity])),
    ),
    entry(t('uncounted'), 12, UNCOUNTED_FILL),
  ];
  return `<ul class="note">${entries.join('')}</ul>`;
}
