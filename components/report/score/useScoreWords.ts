import { useTranslation } from 'react-i18next';

import { intensityOf, MIN_SCORED_MIN } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { unbroken } from '@/i18n/formats';
import { silenceOf, verdictOf } from '@/services/statistics/verdict';
import { scoreBand } from '@/theme/palette';
import type { NightReport } from '@/types/records';

import { shownListenedSec } from '../Figures';

/** The night in one sentence. */
export function useScoreWords(report: NightReport): string {
  const { t } = useTranslation('report', { keyPrefix: 'score' });
  const formats = useFormats();
  const { score, meanDb, snoreMin, snorePct } = report.night;

  if (score === null) {
    const listenedSec = shownListenedSec(report);
    return t(listenedSec < 1 ? 'unheard' : 'tooShort', {
      needed: unbroken(formats.minutes(MIN_SCORED_MIN)),
      listened: unbroken(formats.duration(listenedSec)),
    });
  }
  if (meanDb === null) return t(`silent.${silenceOf(report)}`);

  const figures = {
    time: unbroken(formats.duration(snoreMin * 60)),
    share: formats.percent(snorePct),
    volume: t(`volume.${intensityOf(Math.round(meanDb))}`),
  };
  if (verdictOf(report.night) !== 'brief') return t('snored', figures);
  return t(scoreBand(score) === 'light' ? 'brief' : 'briefButLoud', figures);
}
