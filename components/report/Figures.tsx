import { useTranslation } from 'react-i18next';

import { Tile, TileGrid } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { NightReport } from '@/types/records';
import { maxBy } from '@/utils/numbers';

/** Minutes are rounded down, so that 29.9 does not read as the 30 that a score needs. */
export function shownListenedSec({ night, listenedSec }: NightReport): number {
  return night.listenedMin * 60 || listenedSec;
}

export function Figures({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'figures' });
  const formats = useFormats();
  const { night, episodes } = report;
  const longest = maxBy(episodes, ({ durationSec }) => durationSec);
  const level = (db: number | null) => (db === null ? '—' : formats.decibels(db));

  const tiles = [
    ['snoring', 'time-outline', 'peach', formats.duration(night.snoreMin * 60)],
    ['share', 'pie-chart-outline', 'peach', formats.percent(night.snorePct)],
    ['mean', 'volume-medium-outline', 'periwinkle', level(night.meanDb)],
    ['peak', 'volume-high-outline', 'periwinkle', level(night.peakDb)],
    ['episodes', 'pulse-outline', 'blueBright', formats.number(episodes.length)],
    [
      'longest',
      'resize-outline',
      'blueBright',
      longest ? formats.duration(longest.durationSec) : '—',
    ],
    ['listened', 'ear-outline', 'textMuted', formats.duration(shownListenedSec(report))],
    ['room', 'home-outline', 'textMuted', level(night.roomDb)],
  ] as const;

  return (
    <TileGrid>
      {tiles.map(([name, icon, color, value]) => (
        <Tile key={name} testID={name} icon={icon} color={color} value={value} label={t(name)} />
      ))}
    </TileGrid>
  );
}
