import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../components';
import { useAccent } from '../contexts/AccentContext';

/** The system picker in a sheet, open while mounted. It calls `onChange(date)` or `onDismiss`. */
export function DateTimePicker({
  mode,
  value,
  timeZone,
  minuteInterval,
  onChange,
  onDismiss,
}) {
  const { t } = useTranslation();
  const accent = useAccent();
  const [draft, setDraft] = useState(value);

  return (
    <BottomSheet
      footer={
        <Button label={t('common.done')} onPress={() => onChange(draft)} />
      }
      onClose={onDismiss}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        timeZoneName={timeZone}
        minuteInterval={minuteInterval}
        // A 24-hour clock, as everywhere else in the app.
        locale="en-GB"
        themeVariant="light"
        accentColor={accent.color}
        style={styles.picker}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
