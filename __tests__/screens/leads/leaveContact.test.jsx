import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { SAMPLE_ID } from '../../support/samples';

async function renderStand(user) {
  const app = await renderApp({
    user,
    responses: { 'GET /me/contact-holders': [] },
  });
  await openScreen('ExhibitorDetail', { exhibitorId: SAMPLE_ID });
  return app;
}

test('the contact is shared only after the dialog has named the e-mail address', async () => {
  const { requests } = await renderStand({ email: 'maya@example.org' });
  const isShared = () =>
    requests.some(({ operation }) =>
      operation.startsWith('PUT /me/contact-holders'),
    );

  fireEvent.press(screen.getByRole('button', { name: 'Leave my contact' }));
  await advanceTime();
  expect(screen.getByText(/maya@example.org/)).toBeOnTheScreen();
  expect(isShared()).toBe(false);

  fireEvent.press(screen.getByRole('button', { name: 'Share my contact' }));
  await advanceTime();

  expect(isShared()).toBe(true);
});
