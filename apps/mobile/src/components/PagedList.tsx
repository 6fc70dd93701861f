import {
  BottomTabBarHeightContext,
  type BottomTabNavigationProp,
} from "@react-navigation/bottom-tabs";
import { useNavigation, useScrollToTop, type ParamListBase } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { PagedQuery } from "../api/queryHooks";
import { GRID_GAP, GUTTER } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Button } from "./Button";
import { QueryFallback } from "./QueryFallback";
import { showErrorToast } from "./toast";

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  layout?: "rows" | "grid";
  /** The id of an item to scroll into view. */
  scrollToId?: string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  renderItem(item: Item): ReactNode;
  /** Refetches whatever `header` and `footer` show. */
  onRefetch?(): void;
}

/** A list with infinite scroll, pull to refresh, and loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const {
    query,
    layout = "rows",
    scrollToId,
    header,
    footer,
    emptyState,
    renderItem,
    onRefetch,
  } = props;
  const { colors } = useTheme();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchList(): Promise<Error | null> {
    onRefetch?.();
    return (await query.refetch({ cancelRefetch: false })).error;
  }

  async function handlePullToRefresh(): Promise<void> {
    setIsRefreshing(true);
    const error = await refetchList();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // fetchNextPage would only join a refetch that is in flight, so that one finishes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const handleTabPress = useEffectEvent(refetchList);
  useEffect(() => navigation.addListener("tabPress", () => void handleTabPress()), [navigation]);
  useScrollToTop(listRef);

  // An effect event, so that items arriving later do not scroll the list back to this one.
  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = query.data?.findIndex(({ id }) => id === itemId) ?? -1;
    if (index >= 0) void listRef.current?.scrollToIndex({ index });
  });
  useEffect(() => {
    if (scrollToId) scrollToItem(scrollToId);
  }, [scrollToId]);

  return (
    <FlashList
      ref={listRef}
      data={query.data ?? []}
      numColumns={layout === "grid" ? 2 : 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.cell, layout === "grid" && styles.gridCell]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? emptyState : <QueryFallback query={query} layout={layout} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage && (
            <ActivityIndicator accessibilityLabel="Loading more" color={colors.primary} />
          )}
          {query.isFetchNextPageError && (
            <Button variant="plain" label="Load more" onPress={loadNextPage} />
          )}
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      refreshing={isRefreshing}
      onRefresh={handlePullToRefresh}
      // With the default, items that arrive at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER - GRID_GAP / 2,
        paddingBottom: bottomInset + GRID_GAP,
      }}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: GRID_GAP / 2 }, gridCell: { flexGrow: 1 } });
