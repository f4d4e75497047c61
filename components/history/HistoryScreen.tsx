import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Button, EmptyState, ErrorState, IconButton, Screen } from '@/components/ui';
import { useTrendQuery } from '@/hooks/queries/useTrendQuery';
import type { NightFilter } from '@/services/history';
import { datesListedWith, type TrendView } from '@/services/history/trends';

import { DamagedNights } from './DamagedNights';
import { NightList } from './NightList';
import { SearchCard } from './SearchCard';
import { TrendCard } from './TrendCard';

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common']);
  const [view, setView] = useState<TrendView>({ period: 'week', periodsBack: 0 });
  const [listsEarlier, setListsEarlier] = useState(false);
  // A search takes the chart's place, because it looks through every period.
  const [search, setSearch] = useState<NightFilter | null>(null);
  const { data: trend, isError, refetch } = useTrendQuery(view);

  function filterOf(): NightFilter | undefined {
    if (search || trend === null) return search ?? {};
    return trend && datesListedWith({ ...trend, hasEarlier: trend.hasEarlier && !listsEarlier });
  }
  const filter = filterOf();

  function show(chosen: TrendView): void {
    setView(chosen);
    setListsEarlier(false);
  }

  function emptyState() {
    const why = search ? 'noMatch' : trend ? 'emptyPeriod' : 'empty';
    const icon = (
      { noMatch: 'search', emptyPeriod: 'calendar-outline', empty: undefined } as const
    )[why];
    return <EmptyState icon={icon} title={t(`${why}.title`)} message={t(`${why}.message`)} />;
  }

  return (
    <Screen
      title={t('common:tabs.history')}
      scroll={false}
      action={
        (trend || search) && (
          <IconButton
            icon={search ? 'close' : 'search'}
            label={t(search ? 'search.close' : 'search.open')}
            onPress={() => setSearch(search ? null : {})}
          />
        )
      }
    >
      {isError ? (
        <ErrorState onRetry={() => void refetch()} />
      ) : (
        <NightList
          key={search ? 'search' : 'period'}
          filter={filter}
          empty={emptyState()}
          header={
            <YStack gap="3">
              <DamagedNights />
              {search ? (
                <SearchCard search={search} onChange={setSearch} />
              ) : (
                trend && <TrendCard trend={trend} onView={show} />
              )}
            </YStack>
          }
          footer={
            filter?.from ? (
              <Button
                variant="text"
                label={t('listEarlier')}
                onPress={() => setListsEarlier(true)}
                style={{ marginTop: 8 }}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}
