import { useTranslation } from 'react-i18next';

import { useRunningTrialQuery } from '@/hooks/queries/useRunningTrialQuery';
import type { TrialProgress } from '@/services/trials';

import { TrialStrip } from './TrialStrip';
import { useRemedy } from './useRemedy';

function Plan({ running }: { running: TrialProgress }) {
  const { t } = useTranslation('trials', { keyPrefix: 'tonight' });
  const { name, done, total } = useRemedy(running);
  const text = t(running.next ? 'with' : 'without', { name });
  const place = { night: done + 1, total };
  return (
    <TrialStrip
      testID="trial-tonight"
      icon={running.next ? 'flask' : 'flask-outline'}
      text={text}
      aside={t('count', place)}
      spoken={`${text}. ${t('spoken', place)}`}
    />
  );
}

/** Says on Tonight which kind of night the running trial asks for. */
export function TrialLine() {
  const running = useRunningTrialQuery().data;
  return running ? <Plan running={running} /> : null;
}
