import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { verdictOf } from '@/services/statistics/verdict';
import type { Night } from '@/types/records';

export function VerdictTag({ night }: { night: Night }) {
  const { t } = useTranslation(['report', 'common']);
  const verdict = verdictOf(night);
  if (verdict === 'none') return null;
  if (verdict === 'brief') return <Tag tone="info" label={t('score.briefTag')} />;
  return <Tag tone={verdict} label={t(`common:band.${verdict}`)} />;
}
