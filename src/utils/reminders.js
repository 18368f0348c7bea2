import { i18n } from '../i18n';
import { joinDetails } from './text';
import { hasStarted, MINUTE_MS, toMilliseconds } from './time';

const REMINDER_LEAD_TIME_MS = 10 * MINUTE_MS;

/** Returns the id that the server gives the same reminder. It changes when `session` moves. */
function buildReminderId(session) {
  const startSeconds = Math.floor(toMilliseconds(session.start) / 1000);
  return `reminder:${session.id}:${startSeconds}`;
}

/**
 * Returns a reminder for each session of the day `plan` that has not started.
 * `triggerAt` is on the phone's clock, which is `clockOffset` ms behind the
 * server's. It lies in the past for a session that is about to start.
 */
export function buildReminders({ plan, eventTime, clockOffset }) {
  const now = Date.now() + clockOffset;
  return plan
    .filter(item => item.session && !item.isCancelled && !hasStarted(item, now))
    .map(({ session }) => ({
      id: buildReminderId(session),
      sessionId: session.id,
      title: session.title,
      body: joinDetails(
        i18n.t('notifications.reminderBody', {
          time: eventTime.formatTime(session.start),
        }),
        session.room,
      ),
      triggerAt:
        toMilliseconds(session.start) - REMINDER_LEAD_TIME_MS - clockOffset,
    }));
}
