import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../support/renderApp';

async function pressTabs(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTime();
  }
}

test('the selected day is kept while another tab is open', async () => {
  await renderApp();

  await pressTabs('Agenda', /^Day 2/, 'Home', 'Agenda');

  expect(screen.getByRole('tab', { name: /^Day 2/ })).toBeSelected();
});

test('pressing the open tab returns to today', async () => {
  await renderApp();

  await pressTabs('Agenda', /^Day 2/, 'Agenda');

  expect(screen.getByRole('tab', { name: /^Day 1/ })).toBeSelected();
});
