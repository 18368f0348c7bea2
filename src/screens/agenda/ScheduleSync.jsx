import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useStarSync } from '../../hooks/useStarSync';
import { useRefreshSeats } from '../../hooks/useWorkshops';

export function ScheduleSync() {
  useStarSync();
  useSocketEvent('schedule:changed', useRefreshSeats());
  return null;
}
