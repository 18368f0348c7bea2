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
  };

  onOpen = listener => {
    this.#openListeners.add(listener);
    return () => this.#openListeners.delete(listener);
  };

  replaceReminders = async reminders => {
    this.#timers.forEach(clearTimeout);
    this.reminders = reminders.filter(
      ({ triggerAt }) => triggerAt > Date.now(),
    );
    this.#timers = this.reminders.map(reminder =>
      setTimeout(
        () => this.#fireReminder(reminder),
        reminder.triggerAt - Date.now(),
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
