import * as Sentry from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  /[^\s@]+@[^\s@]+/g, // e-mail addresses
  /\beyJ[\w.-]+/g, // access tokens
  /\b\d{6}\b/g, // sign-in codes
];

function redactText(text) {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, pattern) => redactedText?.replace(pattern, '[redacted]'),
    text,
  );
}

/** Keeps the stack traces and the device context of `event`, and drops whatever can hold user data. */
function scrubEvent(event) {
  const { breadcrumbs, extra, request, user, ...scrubbedEvent } = event;
  scrubbedEvent.message = redactText(event.message);
  for (const exception of scrubbedEvent.exception?.values ?? []) {
    exception.value = redactText(exception.value);
  }
  return scrubbedEvent;
}

/** Starts Sentry if `dsn` is set. Without it, nothing is reported. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { reportError() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs with search terms, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableLogs: false,
    beforeSend: scrubEvent,
  });
  return { reportError: error => Sentry.captureException(error) };
}
