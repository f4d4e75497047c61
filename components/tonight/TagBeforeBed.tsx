import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Button, Caption, Card, Icon, Strong, Touch, useSave } from '@/components/ui';
import { useLastNightQuery } from '@/hooks/queries/useLastNightQuery';
import { useTonightTagsQuery } from '@/hooks/queries/useTonightTagsQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

import { TagDialog } from './TagDialog';
import { useFactorNames } from './useFactorNames';

function useRepeatableIds(): string[] {
  const lastIds = useLastNightQuery().data?.night.factorIds ?? [];
  const factors = useAppStore('factors', (state) => state.factors);
  return factors.filter(({ id, hidden }) => !hidden && lastIds.includes(id)).map(({ id }) => id);
}

export function TagBeforeBed() {
  const { t } = useTranslation('tonight', { keyPrefix: 'tag' });
  const { tonightTags } = useServices();
  const save = useSave();
  const [open, setOpen] = useState(false);
  const ids = useTonightTagsQuery().data ?? [];
  const repeatIds = useRepeatableIds();
  const canRepeat = ids.length === 0 && repeatIds.length > 0;
  const names = useFactorNames(canRepeat ? repeatIds : ids);

  return (
    <Card flexDirection="row" borderRadius="field" padding={0} gap={0}>
      <Touch onPress={() => setOpen(true)} style={{ flex: 1 }}>
        <XStack alignItems="center" gap="2" paddingVertical="1" paddingHorizontal="3">
          <Icon
            name={ids.length > 0 ? 'pricetags' : 'pricetags-outline'}
            size={18}
            color="periwinkle"
          />
          <YStack flex={1}>
            <Strong fontSize={13}>{t('title')}</Strong>
            {names ? (
              <Caption numberOfLines={1}>{canRepeat ? t('last', { names }) : names}</Caption>
            ) : null}
          </YStack>
          {!canRepeat && <Icon name="chevron-forward" size={16} color="textMuted" />}
        </XStack>
      </Touch>
      {canRepeat && (
        <Button
          compact
          variant="text"
          label={t('repeat')}
          aria-label={t('repeatSpoken')}
          onPress={() => void save(tonightTags.repeat(repeatIds))}
          style={{ marginLeft: -12, maxWidth: '45%' }}
        />
      )}
      <TagDialog visible={open} savedIds={ids} onClose={() => setOpen(false)} />
    </Card>
  );
}
