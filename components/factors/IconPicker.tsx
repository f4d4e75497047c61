import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Icon, Overline, Touch } from '@/components/ui';

import { FACTOR_ICONS } from './factorIcons';

interface IconPickerProps {
  value: string;
  onChange(icon: string): void;
}

export function IconPicker({ value, onChange }: IconPickerProps) {
  const { t } = useTranslation('factors');
  return (
    <YStack gap="2" marginTop="1">
      <Overline paddingHorizontal="2">{t('icon')}</Overline>
      <XStack role="radiogroup" aria-label={t('icon')} flexWrap="wrap">
        {FACTOR_ICONS.map((icon) => {
          const chosen = icon === value;
          return (
            <Touch
              key={icon}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`icons.${icon}`)}
              haptic="select"
              onPress={() => onChange(icon)}
              style={{ width: '20%', alignItems: 'center' }}
            >
              <YStack
                width={42}
                height={42}
                alignItems="center"
                justifyContent="center"
                borderRadius="pill"
                backgroundColor={chosen ? 'blueFill' : 'transparent'}
              >
                <Icon name={icon} size={22} color={chosen ? 'text' : 'periwinkle'} />
              </YStack>
            </Touch>
          );
        })}
      </XStack>
    </YStack>
  );
}
