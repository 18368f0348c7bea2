import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { useState } from 'react';

import { BottomSheet, Button } from '../../src/components';
import { colors, radii, spacing, typography } from '../../src/theme';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's date or time input in a sheet. */
export function DateTimePicker({
  mode,
  value,
  timeZone = moment.tz.guess(),
  minuteInterval = 1,
  onChange,
  onDismiss,
}) {
  const localValue = moment.tz(value, timeZone);
  const [parts, setParts] = useState({
    date: localValue.format(FORMATS.date),
    time: localValue.format(FORMATS.time),
  });

  return (
    <BottomSheet title={`Pick a ${mode}`} onClose={onDismiss}>
      <input
        data-testid="date-time-input"
        aria-label={mode}
        type={mode}
        step={mode === 'time' ? minuteInterval * 60 : 1}
        value={parts[mode]}
        style={inputStyle}
        onChange={event => setParts({ ...parts, [mode]: event.target.value })}
      />
      <Button
        label="Done"
        disabled={!parts[mode]}
        onPress={() =>
          onChange(moment.tz(`${parts.date} ${parts.time}`, timeZone).toDate())
        }
      />
    </BottomSheet>
  );
}

const inputStyle = {
  padding: spacing.md,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.control,
  fontFamily: typography.heading.fontFamily,
  fontSize: typography.heading.fontSize,
};
