import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

/** A horizontal, vertically centred flex container. `gap` is a `spacing` key. */
export function Row({ gap = 'sm', isSpread, wraps, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        wraps && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A vertical flex container. With `fills`, it takes the free space of its parent. */
export function Column({ gap, fills, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacing[gap] }, fills && styles.filling, style]}
      {...viewProps}
    />
  );
}

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});
