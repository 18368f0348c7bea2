import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, radii } from '../theme';

/** A decorative bar filled to `fraction` (0 to 1). Adjacent text must state the value. */
export function ProgressBar({
  fraction,
  color,
  trackColor = colors.muted,
  height = 5,
  style,
}) {
  const accent = useAccent();
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  return (
    <View
      aria-hidden
      style={[styles.bar, { height, backgroundColor: trackColor }, style]}
    >
      <View
        style={[
          styles.bar,
          { width, height, backgroundColor: color ?? accent.color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill },
});
