import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { QueryView } from './states';
import { SPACING } from './theme';

interface PagedListProps<Item> {
  query: { data: readonly Item[] | undefined; error: unknown; refetch(): unknown; loadNextPage?(): void };
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  spaced: { paddingBottom: SPACING.sm },
});

/** A virtualized list with its loading, empty, offline and error states. Use it in a `fixed` screen. */
export function PagedList<Item>({ query, getKey, renderItem, header, emptyState }: PagedListProps<Item>): ReactNode {
  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column style={styles.spaced}>
          {header}
          <QueryView query={query}>{(items) => items.length === 0 && emptyState}</QueryView>
        </Column>
      }
      onEndReached={query.loadNextPage}
      onRefresh={() => void query.refetch()}
      refreshing={false}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
