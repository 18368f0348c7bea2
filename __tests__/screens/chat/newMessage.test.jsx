import { screen } from '@testing-library/react-native';

import { openScreen, pressButton, renderApp } from '../../support/renderApp';

test('New message opens the directory', async () => {
  await renderApp();
  await openScreen('Tabs', { screen: 'Chat' });

  await pressButton('New message');

  expect(screen.getByRole('tab', { name: 'Directory' })).toBeSelected();
});
