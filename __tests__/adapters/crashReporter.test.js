import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../src/adapters/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.org/1';

function getInitOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(jest.clearAllMocks);

test('without a DSN, Sentry is not started', () => {
  createCrashReporter('').reportError(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('with a DSN, an error is captured', () => {
  const error = new Error('Failure');

  createCrashReporter(DSN).reportError(error, { componentStack: '' });

  expect(Sentry.captureException.mock.calls).toEqual([[error]]);
});

test('no breadcrumbs are recorded', () => {
  expect(getInitOptions().maxBreadcrumbs).toBe(0);
});

test('an event loses its user, request, breadcrumbs and extra data', () => {
  const event = { user: {}, request: {}, breadcrumbs: [], extra: {} };

  const result = getInitOptions().beforeSend({ ...event, release: '1.0' });

  expect(result).toEqual({ release: '1.0' });
});

test.each(['maya@example.org', 'eyJhbGci.eyJzdWIi.c2ln', '481902'])(
  '%s is redacted from an exception',
  secret => {
    const event = { exception: { values: [{ value: `Bad ${secret} here` }] } };

    const { exception } = getInitOptions().beforeSend(event);

    expect(exception.values[0].value).toBe('Bad [redacted] here');
  },
);
