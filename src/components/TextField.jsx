import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, radii, spacing, tones } from '../theme';
import { createTextRules } from '../utils/forms';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

/** A labelled input. `maxLength` shows a counter when multiline; it never truncates pasted text. */
export function TextField({
  label,
  hint,
  error,
  maxLength,
  style,
  onBlur,
  ...inputProps
}) {
  const accent = useAccent();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, readOnly, value } = inputProps;
  const counter = multiline && maxLength && `${[...value].length}/${maxLength}`;

  return (
    <FieldFrame
      label={label}
      counter={counter}
      hint={hint}
      error={error}
      style={style}
    >
      <AppTextInput
        aria-label={label}
        style={[
          styles.input,
          multiline && styles.multiline,
          readOnly && styles.readOnly,
          isFocused && { borderColor: accent.color },
          error && styles.invalid,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** A `TextField` bound to react-hook-form. `rules` replaces `isRequired` and `maxLength`. */
export function FormTextField({ control, name, isRequired, rules, ...props }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: rules ?? createTextRules({ isRequired, maxLength: props.maxLength }),
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  readOnly: { color: colors.secondaryOnTint, backgroundColor: colors.muted },
  invalid: { borderColor: tones.danger.color },
});
