import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

/** `options` is a list of `{value, label}`. */
export function SegmentedControl({ options, value, onChange }) {
  const accent = useAccent();
  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            style={[
              styles.segment,
              isSelected && { backgroundColor: accent.color },
            ]}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <GradientFill />}
            <AppText
              variant="secondaryStrong"
              color={isSelected ? colors.onAccent : colors.secondary}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
    overflow: 'hidden',
  },
});
