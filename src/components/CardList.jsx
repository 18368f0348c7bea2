import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { useBottomInset } from './Screen';

const getItemId = item => item.id;
const EMPTY_REF = { current: null };

/** A virtualized list of cards with the screen's gutters, for use inside `Screen`. */
export function CardList({
  ref,
  onRefresh,
  extraBottomPadding = 0,
  scrollsToTopOnTabPress = true,
  ...listProps
}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(scrollsToTopOnTabPress ? listRef : EMPTY_REF);
  const paddingBottom = useBottomInset() + spacing.gutter + extraBottomPadding;
  return (
    <FlashList
      ref={listRef}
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
