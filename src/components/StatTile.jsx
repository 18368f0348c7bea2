import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A labelled figure. Tiles share the width of a `Row`. */
export function StatTile({ label, value }) {
  return (
    <Card accessible style={styles.tile}>
      <AppText
        testID="stat-label"
        variant="overline"
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
  },
});
