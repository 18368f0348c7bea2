import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/** The track and thumb of a switch. The enclosing control handles presses. */
export function SwitchIndicator({ isOn }) {
  const accent = useAccent();
  return (
    <View
      style={[
        styles.track,
        isOn && [styles.trackOn, { backgroundColor: accent.color }],
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

/** A setting whose whole row toggles it. */
export function SwitchRow({ icon, label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      {icon && <IconTile icon={icon} />}
      <Column fills>
        <AppText variant="cardTitle">{label}</AppText>
        {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
      </Column>
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

export function FormSwitchRow({ control, name, ...props }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  track: {
    width: 44,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
