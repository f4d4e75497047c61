import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useAppStore';
import { factorLabel } from '@/i18n/factorNames';
import type { TrialProgress } from '@/services/trials';

/** A trial's remedy as it is now, with the values that its texts need. */
export function useRemedy({ factor: loaded, ticks }: TrialProgress) {
  const { i18n } = useTranslation();
  const factor =
    useAppStore('factors', ({ factors }) => factors.find(({ id }) => id === loaded.id)) ?? loaded;
  return {
    factor,
    name: factorLabel(factor, i18n.language),
    done: ticks.filter(Boolean).length,
    total: ticks.length,
  };
}
