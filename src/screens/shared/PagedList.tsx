import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../api/queryClient';
import { EmptyStateRefreshContext } from '../../components/EmptyState';
import { RetryNotice } from '../../components/RetryNotice';
import { useBottomPadding } from '../../components/ScrollBody';
import { Spinner } from '../../components/Spinner';
import { useRefreshControl } from '../../components/useRefreshControl';
import { spacing } from '../../constants/theme';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  skeleton?: ReactElement;
  /** Replaces the whole list, header included. To keep the header, pass `ListEmptyComponent` instead. */
  emptyState?: ReactElement;
}

function ItemGap() {
  return <View style={styles.gap} />;
}

/** A virtualized list of a cursor-paged query, with its loading, error, empty, refresh and next-page states. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  if (!items) return <QueryFallback query={query} skeleton={skeleton} />;
  if (items.length === 0 && emptyState) {
    return <EmptyStateRefreshContext value={query.refetch}>{emptyState}</EmptyStateRefreshContext>;
  }

  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.isFetchNextPageError ? (
    <RetryNotice error={query.error} onRetry={loadNextPage} style={styles.footer} />
  ) : (
    <Spinner style={styles.footer} />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={ItemGap}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default the list anchors to the first visible item, which hides an item added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={StyleSheet.flatten([styles.content, { paddingBottom }, contentContainerStyle])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  gap: { height: spacing.md },
  footer: { marginTop: spacing.lg },
});
