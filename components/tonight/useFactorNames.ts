import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useAppStore';
import { factorLabel } from '@/i18n/factorNames';

const NAMES_SHOWN = 2;

/** "Alcohol, Late meal +2", or nothing without any. */
export function useFactorNames(ids: readonly string[]): string {
  const { i18n } = useTranslation();
  const labels = useAppStore('factors', (state) => state.factors)
    .filter(({ id }) => ids.includes(id))
    .map((factor) => factorLabel(factor, i18n.language));
  const names = labels.slice(0, NAMES_SHOWN).join(', ');
  return labels.length > NAMES_SHOWN ? `${names} +${labels.length - NAMES_SHOWN}` : names;
}
