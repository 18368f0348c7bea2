import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../theme';

/** Text in one of the theme's `typography` variants. */
export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        styles.text,
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
