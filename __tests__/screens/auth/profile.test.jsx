import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { SAMPLE_ID } from '../../support/samples';

const NEW_USER = { onboardedAt: null, photoUrl: null };

function createFieldError(fieldName) {
  return createErrorResponse(422, 'invalid_input', {
    fields: { [fieldName]: ['Not allowed.'] },
  });
}

describe('onboarding', () => {
  test('the back button returns to the previous step', async () => {
    const { adapters } = await renderApp({ user: NEW_USER });
    await pressButton('Continue');

    act(adapters.backButton.emitPress);

    expect(screen.getByText('Your business card')).toBeOnTheScreen();
  });

  test.each([
    ['company', 'Not allowed.'],
    ['photoUrl', /That photo could not be saved/],
    ['seekCategoryIds', /no longer available/],
  ])('a refused %s is shown on its step', async (fieldName, expectedText) => {
    await renderApp({
      user: NEW_USER,
      responses: { 'POST /me/onboarding': createFieldError(fieldName) },
    });
    await pressButton('Continue');
    await pressButton('Continue');
    fireEvent.press(screen.getByLabelText('I accept the code of conduct'));

    await pressButton('Finish');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('signing out deletes the picked files', async () => {
    const { adapters } = await renderApp({ user: NEW_USER });

    await pressButton('Sign out');

    expect(adapters.files.clear).toHaveBeenCalled();
  });

  test('the step waits for a photo upload', async () => {
    await renderApp({
      user: NEW_USER,
      adapters: { photoPicker: { pickPhoto: async () => new Blob(['photo']) } },
      responses: { 'POST /media': () => new Promise(() => {}) },
    });

    await pressButton('Add a photo');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('profile editor', () => {
  test('a refused field shows the reason', async () => {
    await renderApp({ responses: { 'PATCH /me': createFieldError('name') } });
    await openScreen('EditProfile');

    await pressButton('Save');

    expect(screen.getByText('Not allowed.')).toBeOnTheScreen();
  });

  test('an error on a name without a field does not block the next save', async () => {
    const { requests } = await renderApp({
      responses: { 'PATCH /me': createFieldError('role') },
    });
    await openScreen('EditProfile');
    await pressButton('Save');

    await pressButton('Save');

    expect(
      requests.filter(({ operation }) => operation === 'PATCH /me'),
    ).toHaveLength(2);
  });

  test('a deleted category is not sent', async () => {
    const { requests } = await renderApp({
      user: { seekCategoryIds: [SAMPLE_ID, 'deleted'] },
    });
    await openScreen('EditProfile');

    await pressButton('Save');

    const { body } = requests.find(
      ({ operation }) => operation === 'PATCH /me',
    );
    expect(body.seekCategoryIds).toEqual([SAMPLE_ID]);
  });
});
