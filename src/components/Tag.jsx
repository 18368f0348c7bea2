import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small status label. `tone` is one of the theme's `tones` and defaults to the accent's. */
export function Tag({ label, tone, icon, hasDot, style }) {
  const accent = useAccent();
  const { color, background } = tone ?? accent.tone;
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
