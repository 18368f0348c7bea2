import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { useBottomInset } from './Screen';

const getItemId = item => item.id;

/** A virtualized list of cards with the screen's gutters, for use inside `Screen`. */
export function CardList({ onRefresh, extraBottomPadding = 0, ...listProps }) {
  const paddingBottom = useBottomInset() + spacing.gutter + extraBottomPadding;
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a new first item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={listProps.ListHeaderComponent && styles.header}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...useRefreshControl(onRefresh)}
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  header: { marginBottom: spacing.md },
  separator: { height: spacing.md },
});
