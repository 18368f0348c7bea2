import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { colors, radii, spacing } from '../../../theme';

/** A message's text outside its thread. It is selectable, so that it can be copied. */
export function MessageQuote({ text, numberOfLines }) {
  return (
    <View style={styles.quote}>
      <AppText selectable color={colors.text} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
});
