import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { useAppStore } from '@/hooks/useAppStore';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';

import { Button } from './Button';
import { Chip } from './Chip';
import { factorIcon } from './Icon';
import { Caption } from './Text';

const SHOWN_AT_FIRST = 9;

interface FactorChipsProps {
  selectedIds: readonly string[];
  /** A past night's tags. They come first, and keep their chips even if they are hidden now. */
  pastIds?: readonly string[];
  /** The new selection keeps any hidden factors that were in the old one. */
  onChange(ids: string[]): void;
}

export function FactorChips({ selectedIds, pastIds, onChange }: FactorChipsProps) {
  const { t, i18n } = useTranslation(['common', 'report']);
  const [showingAll, setShowingAll] = useState(!pastIds);
  const isPast = ({ id }: Factor) => pastIds?.includes(id) ?? false;
  const isTag = (factor: Factor) => pastIds && (isPast(factor) || selectedIds.includes(factor.id));
  const factors = useAppStore('factors', (state) => state.factors)
    .filter((factor) => !factor.hidden || isTag(factor))
    .sort((a, b) => +isPast(b) - +isPast(a) || a.order - b.order);
  if (factors.length === 0) return <Caption>{t('allFactorsHidden')}</Caption>;
  const shown = factors.filter((factor, at) => showingAll || at < SHOWN_AT_FIRST || isTag(factor));

  return (
    <XStack flexWrap="wrap" gap="2">
      {shown.map((factor) => {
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
      {shown.length < factors.length && (
        <Button
          compact
          variant="text"
          label={t('report:factors.more', { more: factors.length - shown.length })}
          onPress={() => setShowingAll(true)}
        />
      )}
    </XStack>
  );
}
