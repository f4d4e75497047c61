import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  Body,
  Button,
  Caption,
  Group,
  IconButton,
  Screen,
  screenContentStyle,
} from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import type { Factor } from '@/types/records';
import { batchesOf } from '@/utils/batchesOf';

import { FactorDialog } from './FactorDialog';
import { FactorRow } from './FactorRow';

/** A long list is drawn a card at a time. */
const ROWS_IN_A_CARD = 25;

export function FactorsScreen() {
  const { t } = useTranslation(['factors', 'common']);
  const factors = useAppStore('factors', (state) => state.factors);
  const [reordering, setReordering] = useState(false);
  const [dialog, setDialog] = useState<{ key: number; factor: Factor | null; visible: boolean }>();
  const edit = (factor: Factor | null) =>
    setDialog({ key: (dialog?.key ?? 0) + 1, factor, visible: true });

  // A new factor joins the end of the list, which may be out of sight.
  const list = useRef<FlatList<Factor[]>>(null);
  const countShown = useRef(factors.length);
  function showAdded(_width: number, height: number): void {
    if (factors.length > countShown.current) {
      list.current?.scrollToOffset({ offset: height, animated: false });
    }
    countShown.current = factors.length;
  }

  return (
    <Screen
      back
      scroll={false}
      title={t('title')}
      action={
        <IconButton
          icon={reordering ? 'checkmark' : 'swap-vertical'}
          color={reordering ? 'peach' : 'text'}
          label={t(reordering ? 'common:done' : 'reorder')}
          onPress={() => setReordering(!reordering)}
        />
      }
      footer={<Button icon="add" label={t('add')} onPress={() => edit(null)} />}
    >
      <FlatList
        ref={list}
        data={batchesOf(factors, ROWS_IN_A_CARD)}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={<Body paddingHorizontal="2">{t('intro')}</Body>}
        ListFooterComponent={<Caption padding="2">{t('footnote')}</Caption>}
        onContentSizeChange={showAdded}
        renderItem={({ item }) => (
          <Group>
            {item.map((factor) => (
              <FactorRow
                key={factor.id}
                factor={factor}
                reordering={reordering}
                isLast={factor === factors.at(-1)}
                onEdit={() => edit(factor)}
              />
            ))}
          </Group>
        )}
      />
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
