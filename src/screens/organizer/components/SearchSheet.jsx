import { StyleSheet } from 'react-native';

import { AppText, BottomSheet, Column, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

const MAX_ROW_COUNT = 20;

/** A full-height sheet with `searchField` above its results. */
export function SearchSheet({ searchField, children, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      {searchField}
      <Column style={styles.results}>{children}</Column>
    </BottomSheet>
  );
}

/** The first of `items` (each with an `id`), followed by `emptyText` or `overflowText`. */
export function SearchResults({
  items,
  renderItem,
  emptyText,
  overflowText,
  onSelect,
}) {
  const hint =
    (items.length === 0 && emptyText) ||
    (items.length > MAX_ROW_COUNT && overflowText);
  return (
    <>
      {items.slice(0, MAX_ROW_COUNT).map(item => (
        <Touchable
          key={item.id}
          style={styles.row}
          onPress={() => onSelect(item)}
        >
          {renderItem(item)}
        </Touchable>
      ))}
      {hint && (
        <AppText variant="secondary" isCentered style={styles.row}>
          {hint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Taller than any phone's sheet, so the search field stays in place while results change.
  results: { minHeight: 760 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
