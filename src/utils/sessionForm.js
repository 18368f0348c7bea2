import {
  createEventTime,
  formatDate,
  getNextDate,
  isOverlapping,
  MINUTE_MS,
} from './time';

// An earlier time of day means the night after the programme day.
const DAY_ROLLOVER_TIME = '04:00';

/** Returns the editor's values for `session`, or for a new session on `day` without it. */
export function getSessionValues(event, session, day = 1) {
  const { formatTime, getInstant } = createEventTime(event);
  const start = session?.start ?? getInstant(day, event.opensAt);
  return {
    title: session?.title ?? '',
    type: session?.type ?? 'talk',
    capacity: String(session?.capacity ?? ''),
    day: session?.day ?? day,
    startTime: formatTime(start),
    endTime: formatTime(session?.end ?? start + 30 * MINUTE_MS),
    room: session?.room ?? '',
    track: session?.track ?? '',
    description: session?.description ?? '',
    speakers: session?.speakers ?? [],
  };
}

/** Returns the end time that keeps the duration in `values` when it starts at `newStartTime`. */
export function getShiftedEndTime({ startTime, endTime }, newStartTime) {
  const [start, end, newStart] = [startTime, endTime, newStartTime].map(
    parseTimeOfDay,
  );
  return formatDate(newStart.getTime() + (end - start), 'HH:mm');
}

/** Returns a date whose time of day in UTC is `localTime` ("HH:mm"). */
export function parseTimeOfDay(localTime) {
  return new Date(`2000-01-01T${localTime}:00Z`);
}

function getProgrammeInstant(event, day, localTime) {
  const eventDate = day === 1 ? event.firstDay : event.secondDay;
  const date =
    localTime < DAY_ROLLOVER_TIME ? getNextDate(eventDate) : eventDate;
  const { getInstant } = createEventTime({ ...event, firstDay: date });
  return new Date(getInstant(1, localTime)).toISOString();
}

/** Converts the editor's `values` to the fields of the API. */
export function buildSessionBody(event, values) {
  const { day, startTime, endTime, speakers, capacity, ...fields } = values;
  return {
    ...fields,
    start: getProgrammeInstant(event, day, startTime),
    end: getProgrammeInstant(event, day, endTime),
    capacity: values.type === 'workshop' ? Number(capacity) : null,
    speakerIds: speakers.map(speaker => speaker.id),
  };
}

const normalizeRoom = room => room.trim().toLowerCase();

/**
 * Returns `{other, speaker}` for each of `sessions` that needs one of `session`'s speakers at
 * the same time, and `{other}` for each that needs its room. Breaks occupy no room, and a cancelled
 * session clashes with nothing.
 */
export function findSessionClashes(sessions, session) {
  if (session.status === 'cancelled') {
    return [];
  }
  const room = session.type === 'break' ? '' : normalizeRoom(session.room);
  return sessions
    .filter(
      other =>
        other.id !== session.id &&
        other.status !== 'cancelled' &&
        isOverlapping(other, session),
    )
    .flatMap(other => [
      ...(room && other.type !== 'break' && normalizeRoom(other.room) === room
        ? [{ other }]
        : []),
      ...other.speakers
        .filter(speaker => session.speakerIds.includes(speaker.id))
        .map(speaker => ({ other, speaker })),
    ]);
}
