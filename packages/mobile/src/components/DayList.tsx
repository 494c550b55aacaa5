// A list that loads page by page, with its rows in one card for each day.

import type { Page } from '@kickstand/shared';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useNow } from '../hooks/useNow';
import { usePageInsets } from '../hooks/usePageInsets';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { formatDay } from '../i18n/format';
import { spacing } from '../theme/theme';
import { NotLoaded } from './NotLoaded';
import { Section } from './Section';

interface DayListProps<Item> {
  /** The result of an RTK infinite query. */
  query: {
    data?: { pages: Page<Item>[] };
    error?: unknown;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => Promise<unknown>;
  };
  timeOf: (item: Item) => string;
  /** A row, with a key. */
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  empty: ReactElement;
  /** Takes the place of the query's own `refetch` on a pull. */
  onRefresh?: () => Promise<unknown>;
}

export function DayList<Item>({
  query,
  timeOf,
  renderRow,
  header,
  empty,
  onRefresh,
}: DayListProps<Item>) {
  const now = useNow();
  const insets = usePageInsets();
  const refreshControl = usePullToRefresh(onRefresh ?? query.refetch);
  const { data, error, hasNextPage, fetchNextPage } = query;

  const days = new Map<string, Item[]>();
  for (const item of data?.pages.flatMap(page => page.items) ?? []) {
    const day = formatDay(timeOf(item), now);
    days.set(day, [...(days.get(day) ?? []), item]);
  }

  return (
    <FlatList
      testID="day-list"
      data={[...days]}
      keyExtractor={([day]) => day}
      renderItem={({ item: [day, items] }) => (
        <Section title={day}>{items.map(renderRow)}</Section>
      )}
      onEndReached={() => hasNextPage && fetchNextPage()}
      refreshControl={refreshControl}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={data ? empty : <NotLoaded query={query} />}
      ListFooterComponent={
        hasNextPage ? (
          <NotLoaded query={{ error, refetch: fetchNextPage }} />
        ) : null
      }
      style={insets}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.l, padding: spacing.l },
  header: { gap: spacing.l },
});
