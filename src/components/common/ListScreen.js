import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';
import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { screenContentStyles } from './screen-content-styles';

const INITIAL_ROW_COUNT = 12;

/**
 * A Screen with a virtualized list of `items`, each with an `id`. While there are none it shows
 * the loading or error state of `query`, or else `emptyState`. `listProps` go to the FlatList.
 */
export function ListScreen({
  items,
  renderItem,
  query = {},
  emptyState,
  listHeader,
  listFooter,
  isRefreshable = true,
  listProps,
  ...screenProps
}) {
  return (
    <Screen {...screenProps}>
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
        ListHeaderComponent={listHeader || null}
        ListHeaderComponentStyle={styles.group}
        ListEmptyComponent={<QueryState query={query}>{emptyState}</QueryState>}
        ListFooterComponent={listFooter || null}
        ListFooterComponentStyle={styles.group}
        contentContainerStyle={[
          screenContentStyles.content,
          styles.content,
          screenProps.floatingButton && screenContentStyles.floatingButtonClearance,
        ]}
        CellRendererComponent={ListCell}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // FlatList does not count `gap` when it sizes the spacers that replace unmounted rows.
  content: { gap: 0 },
  group: { gap: spacing.gap, paddingBottom: spacing.gap },
});
