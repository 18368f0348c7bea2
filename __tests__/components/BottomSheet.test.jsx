import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { createSample } from '../support/samples';

const liveSession = createSample('Session', { end: '2027-05-14T10:00:00Z' });

async function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime();
}

async function openDiscardDialog() {
  await renderApp({ responses: { 'GET /sessions': [liveSession] } });
  await pressButton('Rate');
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Clear');
  await advanceTime();
  await pressBackButton();
  screen.getByText('Discard your changes?');
}

test('a dialog over a sheet opens no second native modal', async () => {
  await openDiscardDialog();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('the back button closes the dialog and keeps the sheet', async () => {
  await openDiscardDialog();

  await pressBackButton();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue(
    'Clear',
  );
});
