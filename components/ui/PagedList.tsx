import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, use, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { getErrorMessage } from '@/lib/api/errors';
import { useTheme } from '@/lib/theme/useTheme';

import { GroupedListItem } from './GroupedListItem';
import { Notice } from './Notice';
import { getDisplayableData, QueryBoundary } from './QueryBoundary';
import { BottomPaddingContext } from './ScreenBody';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown> & {
  setVisibleIndex: (itemIndex: number) => void;
};

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  getItemKey: (item: Item, index: number) => string;
  emptyState: ReactNode;
  /** `cards` spaces items that are cards themselves. `rows` joins ListRows into one card. */
  layout?: 'cards' | 'rows';
  /** Scrolls with the items. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list over `usePagedQuery`. Its screen sets `isScrollable={false}`. */
export function PagedList<Item>({
  query,
  renderItem,
  getItemKey,
  emptyState,
  layout = 'cards',
  header,
  skeleton,
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = use(BottomPaddingContext);
  const refreshControl = useRefreshControl(query.refetch);
  const pages = getDisplayableData(query)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // Fetching a page would cancel a refetch in flight, and leave the loaded rows stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) =>
          layout === 'rows' ? (
            <GroupedListItem isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item)}
            </GroupedListItem>
          ) : (
            <View style={styles.card}>{renderItem(item)}</View>
          )
        }
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryBoundary>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
          if (firstItem) query.setVisibleIndex(firstItem.index ?? 0);
        }}
        refreshControl={refreshControl}
        // The default would keep a new first item hidden above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
    </View>
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;

  let status = <ActivityIndicator color={colors.secondaryText} accessibilityLabel="Cargando más" />;
  if (query.isFetchNextPageError && !query.isFetching) {
    status = (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: 'Reintentar', onPress: () => void query.fetchNextPage() }}
      />
    );
  }
  return <View style={styles.footer}>{status}</View>;
}

const styles = StyleSheet.create({
  // Cancels the screen's side padding, so that the scroll indicator sits at the edge.
  list: { flex: 1, marginHorizontal: -SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  card: { paddingBottom: SPACING.md },
  footer: { paddingVertical: SPACING.md },
});
