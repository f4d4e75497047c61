import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { FactorChips, Overline, useSave } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { Night } from '@/types/records';

import { useDraft } from './useDraft';

export function NightFactors({ night }: { night: Night }) {
  const { t } = useTranslation('report');
  const { nights } = useServices();
  const save = useSave();
  const [openedWithIds] = useState(night.factorIds);
  // Chips answer at once, so a second tap builds on the first even before that is saved.
  const draft = useDraft(night.factorIds);

  async function choose(ids: string[]): Promise<void> {
    draft.set(ids);
    await save(nights.setFactors(night.id, ids));
    await draft.release(ids);
  }

  return (
    <YStack gap="2" marginVertical="1">
      <Overline role="heading" aria-level={2} paddingHorizontal="2">
        {t('factors.title')}
      </Overline>
      <FactorChips
        selectedIds={draft.value}
        pastIds={openedWithIds}
        onChange={(ids) => void choose(ids)}
      />
    </YStack>
  );
}
