import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A sheet that selects one of `options` (`{value, label}`) and then closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  const accent = useAccent();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <AppText variant={isSelected ? 'cardTitle' : 'body'}>
                {option.label}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? accent.color : colors.inactive}
              />
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

/** A chip that opens an `OptionSheet` with an added "All" option, whose value is null. */
export function FilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
