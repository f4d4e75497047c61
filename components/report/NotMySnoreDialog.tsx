import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, haptics } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { snoreSecWithin } from '@/services/statistics/snoring';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { endOf, overlaps } from '@/utils/spans';

interface NotMySnoreDialogProps {
  report: NightReport;
  /** An episode or any other stretch. The dialog is open while there is one. */
  stretch: Span | null;
  onRemoved?(): void;
  onClose(): void;
}

export function NotMySnoreDialog({ report, stretch, onRemoved, onClose }: NotMySnoreDialogProps) {
  const { t } = useTranslation('report', { keyPrefix: 'notMySnore' });
  const formats = useFormats();
  const { nights } = useServices();
  const { night, episodes, clips } = report;

  function describe(span: Span): string {
    const time = formats.duration(snoreSecWithin(episodes, span));
    const from = formats.nightTime(night, span.startSec);
    const to = formats.nightTime(night, endOf(span));
    const count = clips.filter((clip) => overlaps(clip, span)).length;
    const what = t(from === to ? 'at' : 'between', { time, from, to });
    return `${what} ${count > 0 ? t('finalWithClips', { count }) : t('final')}`;
  }

  // The question is worded once, so that it holds still while the night changes under it.
  const [asked, setAsked] = useState<{ stretch: Span; message: string } | null>(null);
  if (stretch && stretch !== asked?.stretch) setAsked({ stretch, message: describe(stretch) });
  if (!asked) return null;

  return (
    <ConfirmDialog
      danger
      visible={stretch !== null}
      title={t('title')}
      message={asked.message}
      confirmLabel={t('confirm')}
      onConfirm={async () => {
        await nights.removeSnoring(night.id, asked.stretch);
        haptics.success();
        onRemoved?.();
      }}
      onClose={onClose}
    />
  );
}
