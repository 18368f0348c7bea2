import { getDeviceState, updateDeviceState } from './adapters/deviceState';

// A longer delay overflows, and the timer fires at once.
const MAX_TIMER_DELAY_MS = 2147483647;
const BANNER_DURATION_MS = 20000;

/** Records registrations, and shows each reminder at its trigger time as a banner. */
export class FakePushGateway {
  /** The time of each `register` call, in epoch milliseconds. */
  registrations = [];
  /** The reminders that have not fired yet. */
  reminders = [];
  #timers = [];
  #openListeners = new Set();

  register = async () => {
    this.registrations.push(Date.now());
    return null;
  };

  hasExactAlarms = async () => getDeviceState().hasExactAlarms ?? true;

  openAlarmSettings = async () => updateDeviceState({ hasExactAlarms: true });

  onOpen = listener => {
    this.#openListeners.add(listener);
    return () => this.#openListeners.delete(listener);
  };

  replaceReminders = async reminders => {
    this.#timers.forEach(clearTimeout);
    // As on the phone, a pending reminder that has become overdue fires at once.
    const pendingIds = this.reminders.map(({ id }) => id);
    this.reminders = reminders.filter(
      ({ id, triggerAt }) => triggerAt > Date.now() || pendingIds.includes(id),
    );
    this.#timers = this.reminders.map(reminder =>
      setTimeout(
        () => this.#fireReminder(reminder),
        Math.min(reminder.triggerAt - Date.now(), MAX_TIMER_DELAY_MS),
      ),
    );
  };

  clear = async () => {
    await this.replaceReminders([]);
    document
      .querySelectorAll('.push-banner')
      .forEach(banner => banner.remove());
  };

  #fireReminder(reminder) {
    this.reminders = this.reminders.filter(({ id }) => id !== reminder.id);
    const banner = createBanner(reminder);
    banner.addEventListener('click', () => {
      banner.remove();
      this.#openListeners.forEach(listener => listener(reminder.sessionId));
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}

function createBanner({ title, body }) {
  const banner = document.createElement('button');
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.className = 'push-banner';
  banner.ariaLabel = `Notification: ${title}`;
  banner.append(heading, body);
  return banner;
}
