import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** The system dialog, open while mounted. It calls `onChange(date)` or `onDismiss`, once. */
export function DateTimePicker({
  mode,
  value,
  timeZone,
  minuteInterval,
  onChange,
  onDismiss,
}) {
  const reportResult = useEffectEvent(date =>
    date ? onChange(date) : onDismiss(),
  );
  // The library's own component reopens the dialog whenever a callback prop changes.
  const openDialog = useEffectEvent(onClose =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minuteInterval,
      is24Hour: true,
      onValueChange: (_event, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    }),
  );

  useEffect(() => {
    let isOpen = true;
    openDialog(date => {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
