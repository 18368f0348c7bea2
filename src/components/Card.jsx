import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A white rounded surface. With `onPress` it is a button. `gap` is a `spacing` key. */
export function Card({ gap = 'sm', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, { gap: spacing[gap] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
