import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { useAppStore } from '@/hooks/useAppStore';
import { factorLabel } from '@/i18n/factorNames';

import { Chip } from './Chip';
import { factorIcon } from './Icon';
import { Caption } from './Text';

interface FactorChipsProps {
  selectedIds: readonly string[];
  /** The new selection keeps any hidden factors that were in the old one. */
  onChange(ids: string[]): void;
}

export function FactorChips({ selectedIds, onChange }: FactorChipsProps) {
  const { t, i18n } = useTranslation();
  const factors = useAppStore('factors', (state) => state.factors).filter(({ hidden }) => !hidden);
  if (factors.length === 0) return <Caption>{t('allFactorsHidden')}</Caption>;

  return (
    <XStack flexWrap="wrap" gap="2">
      {factors.map((factor) => {
        const selected = selectedIds.includes(factor.id);
        const others = selectedIds.filter((id) => id !== factor.id);
        return (
          <Chip
            key={factor.id}
            label={factorLabel(factor, i18n.language)}
            icon={factorIcon(factor.icon)}
            selected={selected}
            onPress={() => onChange(selected ? others : [...others, factor.id])}
          />
        );
      })}
    </XStack>
  );
}
