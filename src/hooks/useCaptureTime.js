import { useTranslation } from 'react-i18next';

import { getNow } from '../services/clock';
import { useEventTime } from './useEvent';

/** Returns a formatter for past instants: "today, 09:48", or "Fri 14 May, 09:48" on another day. */
export function useCaptureTime() {
  const { t } = useTranslation();
  const { format, formatTime, getDate } = useEventTime();
  return instant =>
    getDate(instant) === getDate(getNow())
      ? t('leads.todayAt', { time: formatTime(instant) })
      : format(instant, 'ddd D MMM, HH:mm');
}
