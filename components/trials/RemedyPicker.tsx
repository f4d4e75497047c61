import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { FactorDialog } from '@/components/factors/FactorDialog';
import { factorIcon, Group, Icon, Row, Touch } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';

interface RemedyPickerProps {
  remedies: Factor[];
  chosenId?: string;
  onChoose(id: string): void;
}

export function RemedyPicker({ remedies, chosenId, onChoose }: RemedyPickerProps) {
  const { t, i18n } = useTranslation('trials', { keyPrefix: 'new' });
  const [dialog, setDialog] = useState({ key: 0, visible: false });

  return (
    <>
      <Group title={t('remedy')}>
        {remedies.length > 0 && (
          <YStack role="radiogroup" aria-label={t('remedy')}>
            {remedies.map((factor) => {
              const chosen = factor.id === chosenId;
              return (
                <Touch
                  key={factor.id}
                  role="radio"
                  aria-checked={chosen}
                  haptic="select"
                  onPress={() => onChoose(factor.id)}
                >
                  <Row
                    icon={factorIcon(factor.icon)}
                    label={factorLabel(factor, i18n.language)}
                    trailing={
                      <Icon
                        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                        size={22}
                        color={chosen ? 'peach' : 'textMuted'}
                      />
                    }
                  />
                </Touch>
              );
            })}
          </YStack>
        )}
        <Row
          icon="add"
          label={t('add')}
          onPress={() => setDialog({ key: dialog.key + 1, visible: true })}
        />
      </Group>
      <FactorDialog
        key={dialog.key}
        visible={dialog.visible}
        factor={null}
        onClose={() => setDialog({ ...dialog, visible: false })}
      />
    </>
  );
}
