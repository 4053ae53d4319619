import NetInfo from '@react-native-community/netinfo';

import { network } from '@/lib/device/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('turns off the third-party reachability check', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
