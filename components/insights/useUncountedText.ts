import { useTranslation } from 'react-i18next';

import { UNCOUNTED_REASONS, type Uncounted } from '@/services/insights';

/** "Not counted: 3 partial nights, 1 nap", or nothing if all count. */
export function useUncountedText() {
  const { t } = useTranslation('insights', { keyPrefix: 'uncounted' });
  return (uncounted: Uncounted): string => {
    const nights = UNCOUNTED_REASONS.filter((reason) => uncounted[reason] > 0)
      .map((reason) => t(reason, { count: uncounted[reason] }))
      .join(', ');
    return nights && t('list', { nights });
  };
}
