import { StyleSheet } from 'react-native';

import { AppText, FieldFrame, Icon, Touchable } from '../../../components';
import { colors, radii, spacing, tones } from '../../../theme';

/** A field that looks like a text input, shows `text` and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ...frameProps
}) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text || placeholder}`}
        style={[styles.field, frameProps.error && styles.invalid]}
        onPress={onPress}
      >
        <AppText color={text ? colors.text : colors.secondary}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.danger.color },
});
