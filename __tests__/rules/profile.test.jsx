import { fireEvent, screen } from '@testing-library/react-native';

import { openScreen, pressButton, renderApp } from '../support/renderApp';

test('a sixth category cannot be selected', async () => {
  const categories = [...'ABCDEF'].map(name => ({ id: name, name }));
  await renderApp({
    user: { seekCategoryIds: [...'ABCDE'], offerCategoryIds: [] },
    responses: { 'GET /categories': categories },
  });
  await openScreen('EditProfile');

  fireEvent.press(screen.getAllByRole('checkbox', { name: 'F' })[0]);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
});

test('a refused photos permission is explained, and opens no picker', async () => {
  const { adapters } = await renderApp({ user: { photoUrl: null } });
  adapters.permissions.request.mockResolvedValue('denied');
  await openScreen('EditProfile');

  await pressButton('Add a photo');

  expect(adapters.permissions.request).toHaveBeenLastCalledWith('photos');
  expect(screen.getByText(/needs access to your photos/)).toBeOnTheScreen();
  expect(adapters.photoPicker.pickPhoto).not.toHaveBeenCalled();
});
