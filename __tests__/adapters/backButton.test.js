import { BackHandler } from 'react-native';

import { backButton } from '../../src/adapters/backButton';

test('a press reaches the listener and suppresses the default action', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  const isHandled = handlePress();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
