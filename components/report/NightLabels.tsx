import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { NightReport } from '@/types/records';

/** What must be known of a night before its score is read. */
export function NightLabels({ report: { night, elapsedSec } }: { report: NightReport }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  return (
    <>
      {night.state === 'interrupted' && (
        <Notice
          tone="warm"
          icon="cloudy-night-outline"
          title={t('common:partialNight')}
          message={t('partial', { time: formats.nightTime(night, elapsedSec) })}
        />
      )}
      {night.isNap && (
        <Notice icon="sunny-outline" title={t('nap.title')} message={t('nap.hint')} />
      )}
      {night.leftOut && !night.isNap && (
        <Notice icon="eye-off-outline" title={t('leftOut.title')} message={t('leftOut.message')} />
      )}
    </>
  );
}
