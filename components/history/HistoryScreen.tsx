import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { YStack } from 'tamagui';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  screenContentStyle,
  ScrollArea,
  Section,
} from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useNightListQuery } from '@/hooks/queries/useNightListQuery';
import type { Night } from '@/types/records';

import { NightRow } from './NightRow';
import { TrendCard } from './TrendCard';
import { useTrend } from './useTrend';

const FIRST_PAGE = 30;

const monthOf = (night: Night | undefined) => night?.nightDate.slice(0, 7);

function NightList() {
  const { t } = useTranslation('history');
  const formats = useFormats();
  const trend = useTrend();
  const list = useRef<FlatList<Night>>(null);
  useScrollToTop(list);
  // Each page doubles the list. Read in one query, it can never skip or repeat a night.
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { data: nights, isError, refetch } = useNightListQuery(limit);

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  // Waiting for both keeps the trend from pushing the list down as it arrives.
  if (!nights || (trend.data === undefined && !trend.isError)) return <LoadingState />;

  return (
    <FlatList
      ref={list}
      testID="nights"
      renderScrollComponent={(props) => <ScrollArea {...props} />}
      data={nights}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <YStack paddingTop="2">
          {monthOf(item) === monthOf(nights[index - 1]) ? (
            <NightRow night={item} />
          ) : (
            <Section title={formats.date(item.nightDate, 'monthYear')}>
              <NightRow night={item} />
            </Section>
          )}
        </YStack>
      )}
      ListHeaderComponent={<TrendCard {...trend} />}
      ListEmptyComponent={<EmptyState title={t('empty.title')} message={t('empty.message')} />}
      initialNumToRender={8}
      windowSize={7}
      onEndReached={() => nights.length === limit && setLimit(limit * 2)}
      contentContainerStyle={screenContentStyle}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.history')} scroll={false}>
      <NightList />
    </Screen>
  );
}
