import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useDamagedNightsQuery } from '@/hooks/queries/useDamagedNightsQuery';
import { useFormats } from '@/hooks/useFormats';

/** Names them one at a time, newest first, whichever period is listed. */
export function DamagedNights() {
  const { t } = useTranslation('history', { keyPrefix: 'damaged' });
  const formats = useFormats();
  const night = useDamagedNightsQuery().data?.[0];
  if (!night) return null;
  return (
    <Notice
      tone="warm"
      icon="alert-circle-outline"
      message={t('message', { date: formats.date(night.nightDate, 'withYear') })}
    >
      <Button
        compact
        variant="secondary"
        label={t('open')}
        onPress={() => router.navigate(`/night/${night.id}`)}
        style={{ alignSelf: 'flex-start', marginTop: 8 }}
      />
    </Notice>
  );
}
