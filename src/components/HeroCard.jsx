import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, radii, spacing } from '../theme';
import { GradientFill } from './GradientFill';

/** A card in the accent gradient, with two translucent circles. */
export function HeroCard({ gap = 'sm', style, children }) {
  const accent = useAccent();
  return (
    <View
      style={[
        styles.card,
        {
          gap: spacing[gap],
          backgroundColor: accent.color,
          boxShadow: accent.shadow,
        },
        style,
      ]}
    >
      <GradientFill colors={accent.heroGradient} />
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: 180,
    height: 180,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccentGlow,
  },
  upperCircle: { top: -70, right: -50 },
  lowerCircle: { bottom: -120, left: -100 },
});
