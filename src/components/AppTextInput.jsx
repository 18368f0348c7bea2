import { StyleSheet, TextInput } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE } from '../theme';

/** A text input with the theme's font and no frame. */
export function AppTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryOnTint}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.medium, fontSize: 15, color: colors.text },
});
