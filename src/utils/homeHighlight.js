import { hasStarted, isInProgress } from './time';

const DAY_MS = 24 * 60 * 60 * 1000;
const KINDS_BY_PRIORITY = ['speaking', 'reserved', 'starred'];

/**
 * Returns what Home features at `now`, as `{phase, session?, dayCount?}`:
 * - "now" and "next": a session of today, preferably one on the user's `plan`
 * - "open": an event day without further sessions, before closing time
 * - "before" (with `dayCount`), "between" and "after": outside the event's hours
 */
export function getHighlight({ event, eventTime, sessions, plan, now }) {
  const today = eventTime.getDay(now);
  const todaysSessions = sessions.filter(
    ({ day, status, type }) =>
      day === today && status === 'scheduled' && type !== 'break',
  );
  const plannedIds = KINDS_BY_PRIORITY.flatMap(kind =>
    plan.filter(item => item.kind === kind).map(item => item.id),
  );
  const chooseSession = candidates =>
    plannedIds
      .map(id => candidates.find(session => session.id === id))
      .find(Boolean) ??
    // A workshop is closed to a user without a seat.
    candidates.find(({ type }) => type !== 'workshop') ??
    candidates[0];

  const current = chooseSession(
    todaysSessions.filter(session => isInProgress(session, now)),
  );
  if (current) {
    return { phase: 'now', session: current };
  }
  const upcoming = todaysSessions.filter(session => !hasStarted(session, now));
  if (upcoming.length > 0) {
    const nextSlot = upcoming.filter(
      ({ start }) => start === upcoming[0].start,
    );
    return { phase: 'next', session: chooseSession(nextSlot) };
  }
  if (today && now < eventTime.getInstant(today, event.closesAt)) {
    return { phase: 'open' };
  }
  if (now < eventTime.getInstant(1, '00:00')) {
    const dayCount =
      (Date.parse(event.firstDay) - Date.parse(eventTime.getDate(now))) /
      DAY_MS;
    return { phase: 'before', dayCount };
  }
  return {
    phase: now < eventTime.getInstant(2, event.opensAt) ? 'between' : 'after',
  };
}
