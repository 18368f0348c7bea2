import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill of constant size. `role` is "checkbox", "radio", or "button" if it opens something. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'checkbox',
  ...touchableProps
}) {
  const accent = useAccent();
  const color = isSelected ? colors.onAccent : colors.body;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          isSelected && {
            backgroundColor: accent.color,
            borderColor: accent.color,
          },
        ]}
      >
        {isSelected && <GradientFill />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="secondary"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls past the screen's gutters. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap over several lines. */
export function ChipGroup(viewProps) {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  label: { fontFamily: fonts.semiBold },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
