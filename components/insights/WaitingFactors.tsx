import { useTranslation } from 'react-i18next';

import { factorIcon, Group, Row } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import type { WaitingFactor } from '@/services/insights';

import { useUncountedText } from './useUncountedText';

export function WaitingFactors({ waiting }: { waiting: WaitingFactor[] }) {
  const { t, i18n } = useTranslation('insights', { keyPrefix: 'waiting' });
  const uncountedText = useUncountedText();

  function needs({ moreTagged, moreUntagged }: WaitingFactor): string {
    if (moreUntagged === 0) return t('tagged', { count: moreTagged });
    if (moreTagged === 0) return t('untagged', { count: moreUntagged });
    return t('both', { count: moreTagged, moreUntagged });
  }

  return (
    <Group title={t('title')}>
      {waiting.map((entry) => (
        <Row
          key={entry.factor.id}
          icon={factorIcon(entry.factor.icon)}
          label={factorLabel(entry.factor, i18n.language)}
          hint={[needs(entry), uncountedText(entry.uncounted)].filter(Boolean).join('\n')}
        />
      ))}
    </Group>
  );
}
