import { useTranslation } from 'react-i18next';

import { Card, FactorChips, Overline, TextField } from '@/components/ui';
import type { NightFilter } from '@/services/history';

interface SearchCardProps {
  search: NightFilter;
  onChange(search: NightFilter): void;
}

export function SearchCard({ search, onChange }: SearchCardProps) {
  const { t } = useTranslation('history', { keyPrefix: 'search' });
  return (
    <Card hero padding="4" gap="3">
      <TextField
        label={t('notes')}
        placeholder={t('placeholder')}
        value={search.text ?? ''}
        onChangeText={(text) => onChange({ ...search, text })}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      <Overline paddingHorizontal="2">{t('factors')}</Overline>
      <FactorChips
        selectedIds={search.factorIds ?? []}
        onChange={(factorIds) => onChange({ ...search, factorIds })}
      />
    </Card>
  );
}
