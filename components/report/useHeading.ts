import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { unbroken } from '@/i18n/formats';
import { edgeSecOf } from '@/services/statistics/sleepTimes';
import type { NightReport } from '@/types/records';
import { clockFaceAt } from '@/utils/bedroomClock';

/** A sleep that begins from this hour on is nobody's "last night". */
const DAY_SLEEP_FROM_HOUR = 5;

/** When the user slept. A start before noon is listed under the day before, so it names both. */
export function useHeading(report: NightReport | undefined) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { clock } = useServices();
  if (!report) return { title: t('title') };

  const { night } = report;
  const thisYear = String(new Date(clock.now()).getFullYear());
  const nameOf = (date: string) =>
    formats.date(date, date.startsWith(thisYear) ? 'medium' : 'withYear');
  const asleepSec = edgeSecOf(report, 'asleepSec');
  const times = formats.nightTimes(night, asleepSec, edgeSecOf(report, 'wokeSec'));
  const asleep = clockFaceAt(night, asleepSec);
  const date = asleep.toISOString().slice(0, 10);

  if (date === night.nightDate) return { title: nameOf(date), subtitle: times };
  if (asleep.getUTCHours() < DAY_SLEEP_FROM_HOUR) {
    const weekday = formats.date(date, 'weekdayShort');
    const subtitle = t('heading.onWeekday', { weekday, times: unbroken(times) });
    return { title: nameOf(night.nightDate), subtitle };
  }
  const listed = t('heading.listedUnder', { date: formats.date(night.nightDate, 'short') });
  return { title: nameOf(date), subtitle: `${times}\n${listed}`, isDaySleep: true };
}
