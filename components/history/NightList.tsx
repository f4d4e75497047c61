import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { YStack } from 'tamagui';

import { ErrorState, LoadingState, screenContentStyle, ScrollArea, Section } from '@/components/ui';
import { useNightListQuery } from '@/hooks/queries/useNightListQuery';
import { useFormats } from '@/hooks/useFormats';
import type { NightFilter } from '@/services/history';
import type { Night } from '@/types/records';

import { NightRow } from './NightRow';

const FIRST_PAGE = 32;

const monthOf = (night: Night | undefined) => night?.nightDate.slice(0, 7);

interface NightListProps {
  /** Undefined until it is known what to list. */
  filter: NightFilter | undefined;
  header: ReactElement;
  footer: ReactElement | null;
  empty: ReactElement;
}

export function NightList({ filter, header, footer, empty }: NightListProps) {
  const formats = useFormats();
  const list = useRef<FlatList<Night>>(null);
  useScrollToTop(list);
  // Each page doubles the list. Read in one query, it can never skip or repeat a night.
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { data: nights, isError, refetch } = useNightListQuery(filter, limit);

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!nights) return <LoadingState />;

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
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={7}
      onEndReached={() => nights.length === limit && setLimit(limit * 2)}
      contentContainerStyle={screenContentStyle}
    />
  );
}
