import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../support/fakeAdapters';
import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const OFFER_TITLE = 'Skip the code next time';
const NO_PASSKEYS = { 'GET /me/passkeys': [] };
const ONE_PASSKEY = {
  'GET /me/passkeys': [createSample('Passkey', { providerName: 'Bitwarden' })],
};

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function listOperations(requests) {
  return requests.map(request => request.operation);
}

describe('the offer on Home', () => {
  test('is shown to a user without a passkey', async () => {
    await renderApp({ responses: NO_PASSKEYS });

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('is not shown to a user with a passkey', async () => {
    await renderApp({ responses: ONE_PASSKEY });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const { adapters } = await renderApp({ responses: NO_PASSKEYS });
    await pressButton('Not now');
    screen.unmount();

    await renderApp({ responses: NO_PASSKEYS, adapters });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('registers nothing when the system prompt is cancelled', async () => {
    const { requests } = await renderApp({ responses: NO_PASSKEYS });

    await pressButton('Add a passkey');

    expect(listOperations(requests).at(-1)).toBe('POST /me/passkeys/options');
  });
});

describe('Sign-in', () => {
  test('has no passkey button where passkeys are unsupported', async () => {
    const { passkeys } = createFakeAdapters();
    passkeys.isSupported.mockReturnValue(false);

    await renderApp({ user: null, adapters: { passkeys } });

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });

  test('explains a refused passkey', async () => {
    const responses = {
      'POST /auth/passkey/verify': createErrorResponse(401, 'passkey_unknown'),
    };
    const { adapters } = await renderApp({ user: null, responses });
    adapters.passkeys.get.mockResolvedValue({ id: 'credential' });

    await pressButton('Use a passkey');

    expect(screen.getByText(/passkey has been removed/)).toBeOnTheScreen();
  });
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])('answering a removal with %s deletes: %s', async (answer, expected) => {
  const { requests } = await renderApp({ responses: ONE_PASSKEY });
  await openScreen('Passkeys');
  await pressButton('Remove Bitwarden');

  await pressButton(answer);

  expect(
    listOperations(requests).includes('DELETE /me/passkeys/{passkey_id}'),
  ).toBe(expected);
});
