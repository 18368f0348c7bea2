import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability request to an outside host is turned off', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
