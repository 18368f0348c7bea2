import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, radii, spacing } from '../theme';
import { GradientFill } from './GradientFill';

/** A card in the accent gradient, with translucent circles. With `isAttached`, it continues a header above it. */
export function HeroCard({ gap = 'sm', isAttached, style, children }) {
  const accent = useAccent();
  return (
    <View
      style={[
        styles.card,
        isAttached && styles.attached,
        {
          gap: spacing[gap],
          backgroundColor: accent.color,
          boxShadow: accent.shadow,
        },
        style,
      ]}
    >
      <GradientFill colors={accent.heroGradient} />
      {isAttached ? (
        <View style={[styles.circle, styles.attachedCircle]} />
      ) : (
        <>
          <View style={[styles.circle, styles.upperCircle]} />
          <View style={[styles.circle, styles.lowerCircle]} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  attached: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  circle: {
    position: 'absolute',
    width: 180,
    height: 180,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccentGlow,
  },
  upperCircle: { top: -70, right: -50 },
  lowerCircle: { bottom: -120, left: -100 },
  attachedCircle: { bottom: -80, right: -50 },
});
