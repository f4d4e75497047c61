import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';

import {
  Button,
  Card,
  Dialog,
  DialogActions,
  ErrorText,
  FactorChips,
  Row,
  useSave,
} from '@/components/ui';
import { useTonightTagsQuery } from '@/hooks/queries/useTonightTagsQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useLargeText } from '@/hooks/useLargeText';
import { useServices } from '@/hooks/useServices';
import { factorLabel } from '@/i18n/factorNames';
import { attempt } from '@/utils/attempt';

const NAMES_SHOWN = 3;

export function TagBeforeBed({ lastFactorIds }: { lastFactorIds: string[] }) {
  const { t, i18n } = useTranslation(['tonight', 'common']);
  const { tonightTags } = useServices();
  const save = useSave();
  const largeText = useLargeText();
  const factors = useAppStore('factors', (state) => state.factors);
  const plannedIds = useTonightTagsQuery().data ?? [];
  const [open, setOpen] = useState(false);
  const [failed, setFailed] = useState(false);
  // Shown while it is being saved, so that a quick second tap builds on the first.
  const [shownIds, showIds] = useOptimistic(plannedIds);

  const visibleAmong = (ids: string[]) =>
    factors.filter(({ id, hidden }) => !hidden && ids.includes(id));
  const repeatIds = visibleAmong(lastFactorIds).map(({ id }) => id);
  const plannedNames = namesOf(shownIds);
  const canRepeat = !plannedNames && repeatIds.length > 0;

  function namesOf(ids: string[]): string {
    const labels = visibleAmong(ids).map((factor) => factorLabel(factor, i18n.language));
    const names = labels.slice(0, NAMES_SHOWN).join(', ');
    return labels.length > NAMES_SHOWN ? `${names} +${labels.length - NAMES_SHOWN}` : names;
  }

  function plan(ids: string[]): void {
    startTransition(async () => {
      showIds(ids);
      setFailed(!(await attempt(() => tonightTags.set(ids))));
    });
  }

  return (
    <Card flexDirection={largeText ? 'column' : 'row'} padding={0} gap={0}>
      <YStack flex={largeText ? undefined : 1}>
        <Row
          icon={plannedNames ? 'pricetags' : 'pricetags-outline'}
          label={t('tag.title')}
          hint={canRepeat ? t('tag.last', { names: namesOf(repeatIds) }) : plannedNames}
          trailing={canRepeat ? false : undefined}
          onPress={() => setOpen(true)}
        />
      </YStack>
      {canRepeat && (
        <Button
          compact
          variant="secondary"
          label={t('tag.repeat')}
          aria-label={t('tag.repeatSpoken')}
          onPress={() => void save(tonightTags.set(repeatIds))}
          style={largeText ? styles.repeatBelow : styles.repeatBeside}
        />
      )}
      <Dialog
        visible={open}
        title={t('tag.title')}
        message={t('tag.message')}
        onClose={() => setOpen(false)}
      >
        <FactorChips selectedIds={shownIds} onChange={plan} />
        {failed && <ErrorText>{t('common:saveFailed')}</ErrorText>}
        <DialogActions>
          <Button label={t('common:done')} onPress={() => setOpen(false)} />
        </DialogActions>
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  repeatBeside: { alignSelf: 'center', marginLeft: -8, marginRight: 10 },
  repeatBelow: { marginHorizontal: 16, marginBottom: 16 },
});
