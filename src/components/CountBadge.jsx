import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, color = colors.badge, style }) {
  if (!count) {
    return null;
  }
  return (
    <View
      testID="count-badge"
      style={[styles.badge, { backgroundColor: color }, style]}
    >
      <AppText
        variant="label"
        color={colors.onAccent}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
