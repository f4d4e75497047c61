import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useSave } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useClipBytesQuery } from '@/hooks/queries/useClipBytesQuery';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { RETENTION_CHOICES_DAYS } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

export function RetentionRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'retention' });
  const { nights, settings, stores } = useServices();
  const formats = useFormats();
  const save = useSave();
  const keptDays = useAppStore('settings', (state) => state.clipRetentionDays);
  const clipBytes = useClipBytesQuery().data;
  const [question, setQuestion] = useState({ visible: false, days: 0, nightCount: 0 });
  const taps = useRef(0);

  async function keepFor(days: number | null): Promise<void> {
    await settings.update({ clipRetentionDays: days });
    await nights.applyRetention();
  }

  async function choose(days: number | null): Promise<void> {
    const tap = ++taps.current;
    const nightCount = days === null ? 0 : await nights.countLosingClips(days);
    // Counting takes a moment, in which a later tap may have overtaken this one.
    if (tap !== taps.current) return;
    const isNew = days !== stores.settings.getState().clipRetentionDays;
    if (days !== null && isNew && nightCount > 0) setQuestion({ visible: true, days, nightCount });
    else await keepFor(days);
  }

  return (
    <>
      <ChoiceRow
        icon="pulse-outline"
        label={t('label')}
        explanation={
          clipBytes === 0
            ? t('unused')
            : t('used', { size: clipBytes === undefined ? '…' : formats.bytes(clipBytes) })
        }
        choices={RETENTION_CHOICES_DAYS.map((days) => ({
          value: days,
          label: days === null ? t('forever') : t('days', { days }),
        }))}
        value={keptDays}
        onChange={(days) => void save(choose(days))}
      />
      <ConfirmDialog
        danger
        visible={question.visible}
        title={t('confirmTitle', { days: question.days })}
        message={t('confirm', { count: question.nightCount })}
        confirmLabel={t('confirmAction')}
        onConfirm={() => keepFor(question.days)}
        onClose={() => setQuestion({ ...question, visible: false })}
      />
    </>
  );
}
