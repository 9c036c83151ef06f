import { StyleSheet, VirtualizedList } from 'react-native';
import { SPACING } from '../../config/tokens';

/**
 * A virtualized list of `items`, which are sorted oldest first, in reverse and
 * without copying them. `renderRow(item, index)` gets the index into `items`.
 */
export function NewestFirstList({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
  bottomInset,
}) {
  const toItemIndex = rowIndex => items.length - 1 - rowIndex;
  return (
    <VirtualizedList
      data={items}
      getItemCount={() => items.length}
      getItem={(_, rowIndex) => items[toItemIndex(rowIndex)]}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, toItemIndex(index))}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACING.margin },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin },
});
