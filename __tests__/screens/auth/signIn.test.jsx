import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressButton('Send me a code');
}

test('a malformed e-mail is refused without a request', async () => {
  const { requests } = await renderApp({ user: null });

  await submitEmail('maya');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(requests.map(request => request.operation)).toEqual(['GET /event']);
});

test('a refusal by the server is shown beside the field', async () => {
  const responses = {
    'POST /auth/request': createErrorResponse(403, 'not_registered'),
  };
  await renderApp({ user: null, responses });

  await submitEmail('maya@example.org');

  expect(screen.getByText('Not registered for this event')).toBeOnTheScreen();
});

test('a pasted code is submitted without its separator', async () => {
  const responses = {
    'POST /auth/verify': createErrorResponse(401, 'code_incorrect'),
  };
  const { requests } = await renderApp({ user: null, responses });
  await submitEmail('maya@example.org');

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '481 902');
  await advanceTime();

  expect(requests.at(-1).body).toEqual({
    email: 'maya@example.org',
    code: '481902',
  });
});

test('a digit typed after a refused code starts a new one', async () => {
  const responses = {
    'POST /auth/verify': createErrorResponse(401, 'code_incorrect'),
  };
  await renderApp({ user: null, responses });
  await submitEmail('maya@example.org');
  const input = screen.getByLabelText('6-digit code');
  fireEvent.changeText(input, '481902');
  await advanceTime();

  fireEvent.changeText(input, '4819027');

  expect(input).toHaveDisplayValue('7');
});

test('the back button returns from the code to the typed e-mail', async () => {
  const { adapters } = await renderApp({ user: null });
  await submitEmail('maya@example.org');

  act(adapters.backButton.emitPress);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'maya@example.org',
  );
});

test('time spent in another app counts toward the resend delay', async () => {
  await renderApp({ user: null });
  await submitEmail('maya@example.org');

  jest.setSystemTime(Date.now() + 60000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});
