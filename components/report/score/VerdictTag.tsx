import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { silenceOf, verdictOf } from '@/services/statistics/verdict';
import type { NightReport } from '@/types/records';

export function VerdictTag({ report }: { report: NightReport }) {
  const { t } = useTranslation(['report', 'common']);
  const verdict = verdictOf(report.night);
  if (verdict === 'none') {
    return silenceOf(report) === 'quiet' && <Tag tone="light" label={t('score.quietTag')} />;
  }
  if (verdict === 'brief') return <Tag tone="info" label={t('score.briefTag')} />;
  return <Tag tone={verdict} label={t(`common:band.${verdict}`)} />;
}
