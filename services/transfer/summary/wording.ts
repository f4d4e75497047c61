import { i18n } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { HEAVY_FROM_SCORE, MODERATE_FROM_SCORE, scoreBand, type ScoreBand } from '@/theme/palette';
import type { Night } from '@/types/records';

import { setUpOf } from '../../insights/effects';
import { mayIncludeOthers } from '../../voices/heardVoices';
import { EXCLUSIONS } from '../nightFacts';
import type { Summary } from './load';
import {
  datesOf,
  factorsTable,
  isPartial,
  nightsTable,
  NO_VALUE,
  sentences,
  trialsTable,
} from './tables';

const MAX_NOTES = 100;

export type SummaryPage = ReturnType<typeof wordSummary>;

const t = i18n.getFixedT(null, 'transfer', 'summary');

/** What a doctor should know of some nights before trusting their figures. */
const CAVEATS = {
  partial: isPartial,
  trimmed: ({ asleepSec, wokeSec }: Night) => asleepSec !== null || wokeSec !== null,
  othersCounted: mayIncludeOthers,
  nudged: ({ nudgesOn }: Night) => nudgesOn,
};

function trendOf({ nights, months, trend }: Summary, formats: Formats) {
  const countIn = (band: ScoreBand) =>
    nights.filter(({ score }) => scoreBand(score) === band).length;
  return {
    title: t(months ? 'trend.byMonth' : 'trend.byNight'),
    bars: months
      ? months.map(({ score, date }) => ({
          score: Math.round(score),
          label: formats.date(date, 'monthYear'),
        }))
      : nights.map(({ score, nightDate }) => ({ score, label: formats.date(nightDate, 'short') })),
    sentence: sentences(
      t('trend.bands', {
        light: countIn('light'),
        moderate: countIn('moderate'),
        heavy: countIn('heavy'),
        moderateFrom: MODERATE_FROM_SCORE,
        heavyFrom: HEAVY_FROM_SCORE,
      }),
      trend !== null &&
        t('trend.halves', {
          nights: formats.number(trend.nights),
          earlier: formats.number(trend.earlier),
          later: formats.number(trend.later),
        }),
    ),
  };
}

function examplesOf({ examples }: Summary, formats: Formats) {
  return examples.map(({ kind, report }) => {
    const { nightDate, score, snoreMin, listenedMin } = report.night;
    const caption = t('examples.caption', {
      date: formats.date(nightDate, 'withYear'),
      score,
      snoring: formats.duration(snoreMin * 60),
      listened: formats.minutes(listenedMin),
    });
    return { report, title: t(`examples.${kind}`), caption };
  });
}

function exclusionsOf({ uncounted }: Summary): string {
  const list = EXCLUSIONS.flatMap((reason) => {
    const count = uncounted.filter((each) => each === reason).length;
    return count > 0 ? t(`uncounted.${reason}`, { count }) : [];
  }).join(', ');
  return list && t('uncounted.sentence', { list });
}

function caveatsOf({ nights, sharing }: Summary): string {
  const caveats = Object.entries(CAVEATS).map(([name, applies]) => {
    const count = nights.filter((night) => applies(night, sharing)).length;
    return count > 0 && t(`caveats.${name as keyof typeof CAVEATS}`, { count });
  });
  return sentences(...caveats, new Set(nights.map(setUpOf)).size > 1 && t('caveats.setUp'));
}

function notesOf({ nights }: Summary, formats: Formats) {
  const noted = nights.filter(({ note }) => note.trim() !== '');
  return {
    title: t(noted.length > MAX_NOTES ? 'notes.latest' : 'notes.title', { most: MAX_NOTES }),
    entries: noted
      .slice(-MAX_NOTES)
      .map(({ id, nightDate, note }) => ({ id, date: formats.date(nightDate, 'withYear'), note })),
  };
}

/** Every word and figure of the summary, so that the screen and the PDF say the same. */
export function wordSummary(summary: Summary, formats: Formats) {
  const { nights, average } = summary;
  const figure = (name: 'score' | 'snoring' | 'listened' | 'loudness', value: string) => ({
    name,
    label: t(`figures.${name}`),
    value,
  });
  const snored = nights.filter(({ snoreMin }) => snoreMin > 0).length;
  return {
    heading: t('heading'),
    period: datesOf(summary, formats),
    finding:
      snored === 0
        ? t('noSnoring')
        : t('finding', {
            count: nights.length,
            snored,
            percent: formats.percent(average.snorePct),
          }),
    source: t('source'),
    figures: [
      figure('snoring', formats.duration(Math.ceil(average.snoreMin * 60))),
      figure('listened', formats.minutes(average.listenedMin)),
      figure('loudness', average.meanDb === null ? NO_VALUE : formats.decibels(average.meanDb)),
      figure('score', t('outOf', { score: formats.number(average.score) })),
    ],
    trend: trendOf(summary, formats),
    examples: examplesOf(summary, formats),
    trials: trialsTable(summary, formats),
    factors: factorsTable(summary, formats),
    nights: nightsTable(summary, formats),
    notes: notesOf(summary, formats),
    method: {
      title: t('methodTitle'),
      paragraphs: [t('method'), exclusionsOf(summary), caveatsOf(summary)].filter(Boolean),
    },
  };
}
