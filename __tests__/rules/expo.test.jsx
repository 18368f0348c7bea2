import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from '../support/renderApp';
import { createSample } from '../support/samples';

test('the category filter hides other exhibitors', async () => {
  const categories = ['Sleep', 'Fitness'].map(name => ({ id: name, name }));
  const exhibitors = categories.map(({ id }) =>
    createSample('Exhibitor', { id, name: `${id} Labs`, categoryIds: [id] }),
  );
  await renderApp({
    responses: { 'GET /categories': categories, 'GET /exhibitors': exhibitors },
  });
  await openScreen('Tabs', { screen: 'Expo' });

  fireEvent.press(screen.getByRole('radio', { name: 'Sleep' }));
  await advanceTime();

  expect(screen.getByText('Sleep Labs')).toBeOnTheScreen();
  expect(screen.queryByText('Fitness Labs')).toBeNull();
});
