import { useTranslation } from 'react-i18next';

import { Card, Row } from '@/components/ui';
import type { TrialStatus } from '@/services/trials';

import { openTrials } from './TrialStrip';
import { useRemedy } from './useRemedy';

function LatestTrial({ status }: { status: TrialStatus }) {
  const { t } = useTranslation('trials');
  const { name, done, total } = useRemedy(status);
  const hint = status.result
    ? t('link.ended', { verdict: t(`verdict.${status.result.verdict}`) })
    : t('link.running', { done, total });
  return <Row icon="flask" label={t('question', { name })} hint={hint} onPress={openTrials} />;
}

export function TrialsLink({ latest }: { latest?: TrialStatus }) {
  const { t } = useTranslation('trials', { keyPrefix: 'link' });
  return (
    <Card padding={0} testID="trials-link">
      {latest ? (
        <LatestTrial status={latest} />
      ) : (
        <Row icon="flask-outline" label={t('title')} hint={t('hint')} onPress={openTrials} />
      )}
    </Card>
  );
}
