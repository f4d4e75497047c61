import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';

export function TrialOffer({ factor }: { factor: Factor }) {
  const { t, i18n } = useTranslation('trials', { keyPrefix: 'offer' });
  return (
    <Notice icon="flask-outline" message={t('message')}>
      <Button
        compact
        variant="secondary"
        label={t('action')}
        aria-label={t('spoken', { name: factorLabel(factor, i18n.language) })}
        onPress={() => router.navigate({ pathname: '/new-trial', params: { remedy: factor.id } })}
        style={{ alignSelf: 'flex-start', marginTop: 6 }}
      />
    </Notice>
  );
}
