import { StyleSheet } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { useAdapters } from '../contexts/AdaptersContext';

const DIRECTIONS = {
  horizontal: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  diagonal: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

/** Fills its parent, which must clip with `overflow: 'hidden'`. `colors` defaults to the accent. */
export function GradientFill({ colors, direction = 'horizontal' }) {
  const { Gradient } = useAdapters();
  const accent = useAccent();
  return (
    <Gradient
      colors={colors ?? accent.gradient}
      style={StyleSheet.absoluteFill}
      {...DIRECTIONS[direction]}
    />
  );
}
