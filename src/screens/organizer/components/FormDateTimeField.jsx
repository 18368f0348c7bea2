import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { getNow } from '../../../services/clock';
import { parseTimeOfDay } from '../../../utils/sessionForm';
import { formatDate } from '../../../utils/time';
import { PickerField } from './PickerField';

// The values have no time zone, so the picker works in UTC and never shifts them.
const MODES = {
  date: {
    icon: 'calendar-outline',
    valuePattern: 'YYYY-MM-DD',
    textPattern: 'D MMM YYYY',
    parseValue: value => new Date(value),
  },
  time: {
    icon: 'time-outline',
    valuePattern: 'HH:mm',
    textPattern: 'HH:mm',
    parseValue: parseTimeOfDay,
  },
};

/** A required date ("2027-05-14") or time of day ("09:00"). Fields share the width of a `Row`. */
export function FormDateTimeField({
  control,
  name,
  label,
  mode,
  rules,
  onPick,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('common.required'), ...rules },
  });
  const { icon, valuePattern, textPattern, parseValue } = MODES[mode];
  const date = field.value ? parseValue(field.value) : null;

  return (
    <>
      <PickerField
        label={label}
        icon={icon}
        text={date && formatDate(date, textPattern)}
        placeholder={t('organizer.choose')}
        error={fieldState.error?.message}
        style={styles.field}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          timeZone="UTC"
          value={date ?? new Date(getNow())}
          onChange={pickedDate => {
            setIsOpen(false);
            const value = formatDate(pickedDate, valuePattern);
            onPick?.(value);
            field.onChange(value);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: 'flex-start' },
});
