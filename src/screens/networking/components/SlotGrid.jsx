import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

/** Start times in four columns. A dot marks each slot for which `hasClash(slot)` is true. */
export function SlotGrid({ slots, selectedSlot, hasClash, onSelect }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('networking.request.bothFree')}
      style={styles.grid}
    >
      {slots.map(slot => (
        <View key={slot.start} style={styles.cell}>
          <SlotButton
            slot={slot}
            isSelected={slot.start === selectedSlot?.start}
            hasClash={hasClash(slot)}
            onPress={() => onSelect(slot)}
          />
        </View>
      ))}
    </View>
  );
}

function SlotButton({ slot, isSelected, hasClash, onPress }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const time = useEventTime().formatTime(slot.start);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        hasClash ? t('networking.request.overlappingSlot', { time }) : time
      }
      style={[
        styles.slot,
        isSelected && {
          borderColor: accent.color,
          backgroundColor: accent.tint,
        },
      ]}
      onPress={onPress}
    >
      <AppText variant="control" color={isSelected && accent.color} isCentered>
        {time}
      </AppText>
      {hasClash && <ClashDot style={styles.cornerDot} />}
    </Touchable>
  );
}

export function ClashDot({ style }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.xs,
    marginBottom: -spacing.md,
  },
  cell: { width: '25%', padding: spacing.xs },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.star,
  },
  cornerDot: { position: 'absolute', top: 4, right: 5 },
});
