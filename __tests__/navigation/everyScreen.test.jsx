import { screen } from '@testing-library/react-native';

import { areas } from '../../src/navigation/areas';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openScreen, renderApp } from '../support/renderApp';
import { SAMPLE_ID } from '../support/samples';

const ROUTE_PARAMS = {
  conversationId: SAMPLE_ID,
  exhibitorId: SAMPLE_ID,
  kind: 'participants',
  leadId: SAMPLE_ID,
  pollId: SAMPLE_ID,
  sessionId: SAMPLE_ID,
  userId: SAMPLE_ID,
};

const tabNames = Object.values(areas).flatMap(area => area.tab?.name ?? []);
const screenNames = Object.values(areas).flatMap(area =>
  Object.keys({
    ...area.screens,
    ...area.exhibitorScreens,
    ...area.organizerScreens,
  }),
);

afterEach(() => jest.restoreAllMocks());

test.each([...tabNames, ...screenNames])('%s renders its data', async name => {
  const consoleError = jest.spyOn(console, 'error');
  const { adapters } = await renderApp({
    user: { role: 'organizer', exhibitorId: SAMPLE_ID },
  });

  if (tabNames.includes(name)) {
    await openScreen('Tabs', { screen: name });
  } else {
    await openScreen(name, ROUTE_PARAMS);
  }

  expect(adapters.crashReporter.reportError).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});
