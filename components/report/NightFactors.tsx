import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactorChips, Section, useSave } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { Night } from '@/types/records';

export function NightFactors({ night }: { night: Night }) {
  const { t } = useTranslation('report', { keyPrefix: 'factors' });
  const { nights } = useServices();
  const save = useSave();
  // Chips answer at once, so a second tap builds on the first even before that is saved.
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  async function choose(ids: string[]): Promise<void> {
    setChosenIds(ids);
    if (!(await save(nights.setFactors(night.id, ids)))) setChosenIds(null);
  }

  return (
    <Section title={t('title')} footnote={t('hint')}>
      <FactorChips
        selectedIds={chosenIds ?? night.factorIds}
        onChange={(ids) => void choose(ids)}
      />
    </Section>
  );
}
