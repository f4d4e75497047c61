import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { couldHideSnoring } from '@/detection/room';
import { useFormats } from '@/hooks/useFormats';
import { loudRoomOf } from '@/services/statistics/verdict';
import type { NightReport } from '@/types/records';

/** Says so when the room's own noise may have kept the score down. */
export function RoomCaveat({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'room' });
  const formats = useFormats();
  const loud = loudRoomOf(report);
  if (!loud) return null;
  const figures = { level: formats.decibels(loud.db), time: formats.duration(loud.durationSec) };
  const advice = t(couldHideSnoring(loud.db, 'high') ? 'move' : 'moveOrRaise');

  return (
    <Notice
      tone="warm"
      icon="volume-high-outline"
      title={t('title')}
      message={`${t('level', figures)} ${advice}`}
    />
  );
}
