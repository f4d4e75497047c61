import { useTranslation } from 'react-i18next';

import { Body, EmptyState, TitledCard } from '@/components/ui';
import type { Night } from '@/types/records';

export function DamagedNight({ night: { score, note } }: { night: Night }) {
  const { t } = useTranslation('report');
  const known = score === null ? '' : ` ${t('damaged.score', { score })}`;
  return (
    <>
      <EmptyState
        icon="bandage-outline"
        title={t('damaged.title')}
        message={t('damaged.message') + known}
      />
      {note ? (
        <TitledCard title={t('note.label')}>
          <Body userSelect="text">{note}</Body>
        </TitledCard>
      ) : null}
    </>
  );
}
