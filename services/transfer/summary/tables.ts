import { i18n } from '@/i18n';
import { factorLabel } from '@/i18n/factorNames';
import { unbroken, type Formats } from '@/i18n/formats';
import type { Night } from '@/types/records';

import { describeRange } from '../../insights';
import type { TriedInsight } from '../../trials';
import { elapsedSecOf } from '../nightFacts';
import type { Figures } from './averages';
import type { Summary } from './load';

// More would crowd the first sheet.
const MAX_FACTOR_ROWS = 6;
export const NO_VALUE = '—';
const PARTIAL_MARK = '*';

/** Words on either side of a few figures. */
export interface TextRow {
  name: string;
  figures: string[];
  remark: string;
}

export interface TextTable {
  title: string;
  headings: TextRow;
  rows: TextRow[];
  note: string;
}

const t = i18n.getFixedT(null, 'transfer', 'summary');

export const isPartial = ({ state }: Night) => state === 'interrupted';
export const sentences = (...list: (string | false)[]) => list.filter(Boolean).join(' ');

/** It wraps between its dates, not within one. */
export function datesOf({ from, to }: { from: string; to: string }, formats: Formats): string {
  return [...new Set([from, to])]
    .map((date) => unbroken(formats.date(date, 'withYear')))
    .join(' – ');
}

function dateOf(night: Night, formats: Formats): string {
  return formats.date(night.nightDate) + (isPartial(night) ? PARTIAL_MARK : '');
}

function headingsOf({ name, remark, ...figures }: { name: string; remark: string }): TextRow {
  return { name, figures: Object.values(figures), remark };
}

/** Null without a finished trial. */
export function trialsTable({ trials }: Summary, formats: Formats): TextTable | null {
  const rows = trials.flatMap(({ factor, counted, done, result }) => {
    const [from, to] = [counted[0], counted.at(-1)].map((each) => each?.night.nightDate);
    if (!result || !from || !to) return [];
    const { verdict, effect } = result;
    return {
      name: `${factorLabel(factor)}\n${datesOf({ from, to }, formats)}`,
      figures: [
        formats.number(done.withFactor),
        formats.number(done.without),
        effect ? formats.signed(effect.points) : NO_VALUE,
      ],
      remark: sentences(
        `${i18n.t(`trials:verdict.${verdict}`)}.`,
        effect !== null && t('trials.range', { range: describeRange(effect, i18n.language) }),
      ),
    };
  });
  if (rows.length === 0) return null;
  const headings = headingsOf(t('trials.columns', { returnObjects: true }));
  return { title: t('trials.title'), headings, rows, note: t('trials.note') };
}

function surenessOf(insight?: TriedInsight) {
  if (!insight) return 'tooFew';
  if (insight.tried) return insight.tried === 'running' ? 'underTrial' : 'tried';
  return insight.sure ? 'sure' : 'chance';
}

export function factorsTable({ factors, nights }: Summary, formats: Formats): TextTable {
  const rows = factors.slice(0, MAX_FACTOR_ROWS).map(({ factor, nights: count, insight }) => ({
    name: factorLabel(factor),
    figures: [
      formats.number(count),
      insight ? formats.number(insight.tagged.meanScore, 1) : NO_VALUE,
      insight ? formats.number(insight.untagged.meanScore, 1) : NO_VALUE,
      insight ? formats.signed(insight.difference, 1) : NO_VALUE,
    ],
    remark: t(`factors.sureness.${surenessOf(insight)}`),
  }));
  const others = factors
    .slice(MAX_FACTOR_ROWS)
    .map(({ factor, nights: count }) => `${factorLabel(factor)} (${formats.number(count)})`);
  return {
    title: t('factors.title'),
    headings: headingsOf(t('factors.columns', { returnObjects: true })),
    rows,
    note:
      rows.length === 0
        ? t('factors.none')
        : sentences(
            others.length > 0 && `${t('factors.others')} ${others.join(', ')}.`,
            nights.some(isPartial) && t('factors.partial'),
            t('factors.note'),
          ),
  };
}

function figuresOf(figures: Figures, formats: Formats): string[] {
  return [
    formats.number(figures.score),
    formats.duration(figures.snoreMin * 60),
    formats.percent(figures.snorePct),
    figures.peakDb === null ? NO_VALUE : formats.decibels(figures.peakDb),
  ];
}

export function nightsTable({ nights, months, factors }: Summary, formats: Formats): TextTable {
  const headings = headingsOf(t('nights.columns', { returnObjects: true }));
  if (months) {
    return {
      title: t('months.title'),
      headings: { ...headings, ...t('months.columns', { returnObjects: true }) },
      rows: months.map((month) => ({
        name: formats.date(month.date, 'monthYear'),
        figures: figuresOf(month, formats),
        remark: i18n.t('transfer:nights', { count: month.nights }),
      })),
      note: t('months.note'),
    };
  }
  const hoursOf = (night: Night) =>
    [night.asleepSec ?? 0, night.wokeSec ?? elapsedSecOf(night)]
      .map((sec) => formats.nightTime(night, sec))
      .join('–');
  return {
    title: t('nights.title'),
    headings,
    rows: nights.map((night) => ({
      name: `${dateOf(night, formats)} · ${hoursOf(night)}`,
      figures: figuresOf(night, formats),
      remark: factors
        .flatMap(({ factor }) => (night.factorIds.includes(factor.id) ? factorLabel(factor) : []))
        .join(', '),
    })),
    note: sentences(
      t('nights.note'),
      nights.some(isPartial) && `${PARTIAL_MARK} ${t('nights.partial')}`,
    ),
  };
}
