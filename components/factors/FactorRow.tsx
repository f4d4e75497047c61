import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Body, Caption, factorIcon, Icon, IconButton, Touch, useSave } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';

interface FactorRowProps {
  factor: Factor;
  reordering: boolean;
  isLast: boolean;
  onEdit(): void;
}

export function FactorRow({ factor, reordering, isLast, onEdit }: FactorRowProps) {
  const { t } = useTranslation('factors');
  const { factors } = useServices();
  const save = useSave();
  const { id, hidden } = factor;
  const name = factorLabel(factor);
  const control = { plain: true, repeats: true, haptic: 'select', color: 'periwinkle' } as const;

  return (
    <XStack alignItems="center" paddingRight="2">
      <Touch aria-label={t('editOne', { name })} onPress={onEdit} style={{ flex: 1 }}>
        <XStack minHeight={56} alignItems="center" gap="3" paddingLeft="4" paddingVertical="2">
          <Icon name={factorIcon(factor.icon)} color={hidden ? 'textMuted' : 'peach'} />
          <YStack flex={1}>
            <Body color={hidden ? 'textMuted' : 'text'}>{name}</Body>
            {hidden && <Caption>{t('hidden')}</Caption>}
            {factor.everyNight && <Caption>{t('everyNight')}</Caption>}
          </YStack>
        </XStack>
      </Touch>
      {reordering ? (
        <>
          <IconButton
            {...control}
            icon="arrow-up"
            label={t('moveUp', { name })}
            disabled={factor.order === 0}
            onPress={() => void save(factors.move(id, -1))}
          />
          <IconButton
            {...control}
            icon="arrow-down"
            label={t('moveDown', { name })}
            disabled={isLast}
            onPress={() => void save(factors.move(id, 1))}
          />
        </>
      ) : (
        <IconButton
          {...control}
          icon={hidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(hidden ? 'show' : 'hide', { name })}
          onPress={() => void save(factors.setHidden(id, !hidden))}
        />
      )}
    </XStack>
  );
}
