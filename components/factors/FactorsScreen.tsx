import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Body, Button, Group, IconButton, Screen } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import type { Factor } from '@/types/records';

import { FactorDialog } from './FactorDialog';
import { FactorRow } from './FactorRow';

export function FactorsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const factors = useAppStore('factors', (state) => state.factors);
  const [reordering, setReordering] = useState(false);
  const [dialog, setDialog] = useState<{ key: number; factor: Factor | null; visible: boolean }>();
  const edit = (factor: Factor | null) =>
    setDialog({ key: (dialog?.key ?? 0) + 1, factor, visible: true });

  // A new factor joins the end of the list, which may be out of sight.
  const list = useRef<ScrollView>(null);
  const [countAtFirst] = useState(factors.length);
  useEffect(() => {
    if (factors.length > countAtFirst) list.current?.scrollToEnd({ animated: false });
  }, [factors.length, countAtFirst]);

  return (
    <Screen
      back
      scrollRef={list}
      title={t('factors.title')}
      action={
        <IconButton
          icon={reordering ? 'checkmark' : 'swap-vertical'}
          color={reordering ? 'peach' : 'text'}
          label={t(reordering ? 'common:done' : 'factors.reorder')}
          onPress={() => setReordering(!reordering)}
        />
      }
      footer={<Button icon="add" label={t('factors.add')} onPress={() => edit(null)} />}
    >
      <Body paddingHorizontal="2">{t('factors.intro')}</Body>
      <Group footnote={t('factors.footnote')}>
        {factors.map((factor) => (
          <FactorRow
            key={factor.id}
            factor={factor}
            reordering={reordering}
            isLast={factor === factors.at(-1)}
            onEdit={() => edit(factor)}
          />
        ))}
      </Group>
      {dialog && (
        <FactorDialog
          key={dialog.key}
          visible={dialog.visible}
          factor={dialog.factor}
          onClose={() => setDialog({ ...dialog, visible: false })}
        />
      )}
    </Screen>
  );
}
