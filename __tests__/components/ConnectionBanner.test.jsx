import { screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from '../support/renderApp';

function dropConnection() {
  throw new Error('Network Error');
}

async function openMeetingsWhileUnreachable(responses) {
  await renderApp({ responses });
  await openScreen('MyMeetings');
  await advanceTime(2000);
}

test('the banner shows above data that has loaded', async () => {
  await openMeetingsWhileUnreachable({
    'GET /me/notifications': dropConnection,
  });

  expect(screen.getByText('Weak connection')).toBeOnTheScreen();
});

test('a load failure replaces the banner', async () => {
  await openMeetingsWhileUnreachable({ 'GET /meetings': dropConnection });

  expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('Weak connection')).toBeNull();
});
