import { i18n } from '@/i18n';
import { factorLabel } from '@/i18n/factorNames';
import type { Formats } from '@/i18n/formats';

import type { Summary } from './summary';

// More would not fit on one sheet.
const MAX_FACTOR_ROWS = 6;
const NO_VALUE = '—';
const PARTIAL_MARK = '*';

export interface TextTable {
  title: string;
  columns: string[];
  rows: string[][];
  note: string;
}

export type SummaryPage = ReturnType<typeof wordSummary>;

const t = i18n.getFixedT(null, 'transfer', 'summary');

function factorsTable({ compared, uncompared }: Summary, formats: Formats): TextTable {
  const rows = [
    ...compared.map(({ factor, tagged, untagged, difference }) => [
      factorLabel(factor),
      formats.number(tagged.nights),
      formats.number(tagged.meanScore, 1),
      formats.number(untagged.meanScore, 1),
      formats.signed(difference, 1),
    ]),
    ...uncompared.map(({ factor, nights }) => [
      factorLabel(factor),
      formats.number(nights),
      NO_VALUE,
      NO_VALUE,
      NO_VALUE,
    ]),
  ];
  const leftOut = rows.length - MAX_FACTOR_ROWS;
  const note = t(rows.length > 0 ? 'factors.note' : 'factors.none');
  return {
    title: t('factors.title'),
    columns: Object.values(t('factors.columns', { returnObjects: true })),
    rows: rows.slice(0, MAX_FACTOR_ROWS),
    note: leftOut > 0 ? `${note} ${t('factors.leftOut', { count: leftOut })}` : note,
  };
}

function nightsTable({ nights }: Summary, formats: Formats): TextTable {
  const anyPartial = nights.some((night) => night.state === 'interrupted');
  return {
    title: t('nights.title'),
    columns: Object.values(t('nights.columns', { returnObjects: true })),
    rows: nights.map((night) => [
      formats.date(night.nightDate, 'short') + (night.state === 'interrupted' ? PARTIAL_MARK : ''),
      formats.number(night.score),
      formats.number(night.snoreMin),
      formats.percent(night.snorePct),
      night.peakDb === null ? NO_VALUE : formats.number(night.peakDb),
    ]),
    note: anyPartial ? `${PARTIAL_MARK} ${t('nights.partial')}` : '',
  };
}

function trendSentence({ nights, trend }: Summary, formats: Formats): string {
  if (!trend) return t('trend.tooFew');
  const scores = nights.map((night) => night.score);
  const halves = t('trend.halves', {
    nights: trend.nights,
    earlier: formats.number(trend.earlier),
    later: formats.number(trend.later),
  });
  return `${halves} ${t('trend.range', { low: Math.min(...scores), high: Math.max(...scores) })}`;
}

/** Every word and figure of the summary, so that the screen and the PDF say the same. */
export function wordSummary(summary: Summary, formats: Formats) {
  const { nights, meanDb } = summary;
  const figure = (name: 'score' | 'snoring' | 'listened' | 'loudness', value: string) => ({
    name,
    label: t(`figures.${name}`),
    value,
  });
  return {
    heading: t('heading'),
    period: t('period', {
      count: nights.length,
      from: formats.date(summary.from, 'withYear'),
      to: formats.date(summary.to, 'withYear'),
    }),
    figures: [
      figure('score', formats.number(summary.meanScore)),
      figure('snoring', formats.duration(summary.meanSnoreMin * 60)),
      figure('listened', formats.minutes(summary.meanListenedMin)),
      figure('loudness', meanDb === null ? NO_VALUE : formats.decibels(meanDb)),
    ],
    trend: {
      title: t('trend.title'),
      scores: nights.map((night) => night.score),
      from: formats.date(summary.from, 'short'),
      to: formats.date(summary.to, 'short'),
      sentence: trendSentence(summary, formats),
    },
    factors: factorsTable(summary, formats),
    nights: nightsTable(summary, formats),
    method: t('method'),
    disclaimer: i18n.t('disclaimer'),
  };
}
