import { useEventTime } from '../hooks/useEvent';
import { EVENT_DAYS } from '../utils/time';
import { SegmentedControl } from './SegmentedControl';

export function DaySwitcher({ day, onChange }) {
  const eventTime = useEventTime();
  const options = EVENT_DAYS.map(value => ({
    value,
    label: eventTime.formatDayLabel(value),
  }));
  return <SegmentedControl options={options} value={day} onChange={onChange} />;
}
