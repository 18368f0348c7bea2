import { AppText } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { getNow } from '../../../services/clock';

/** The time of `sentAt`, with its date unless that is today. */
export function SentTime({ sentAt }) {
  const { format, getDate } = useEventTime();
  const isToday = getDate(sentAt) === getDate(getNow());
  return (
    <AppText variant="caption">
      {format(sentAt, isToday ? 'HH:mm' : 'D MMM, HH:mm')}
    </AppText>
  );
}
