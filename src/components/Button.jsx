import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getVariantColors(variant, accent) {
  return {
    primary: { color: colors.onAccent, background: accent.color },
    secondary: {
      color: accent.color,
      background: colors.surface,
      border: accent.color,
    },
    text: { color: accent.color },
    danger: { color: colors.onAccent, background: tones.danger.color },
    dangerText: { color: tones.danger.color },
    neutral: { color: colors.text, background: colors.muted },
    light: { color: accent.color, background: colors.surface },
    translucent: tones.onAccent,
  }[variant];
}

/** `variant` is a key of `getVariantColors`; "light" and "translucent" go on a gradient. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  fills,
  style,
  ...touchableProps
}) {
  const palette = getVariantColors(variant, useAccent());
  const { color, background, border } = disabled
    ? { ...tones.neutral, background: palette.background && colors.muted }
    : palette;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        fills && styles.filling,
        !background && styles.unfilled,
        border && [styles.outlined, { borderColor: border }],
        { backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && !disabled && <GradientFill />}
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'section'}
        color={color}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  filling: { flex: 1, alignSelf: 'stretch' },
  outlined: { borderWidth: 1 },
  unfilled: { paddingHorizontal: spacing.xs, minWidth: MIN_TOUCH_SIZE },
});
