import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { networkService } from '../../src/services/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

test('turns the reachability request off at import', () => {
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [{ type: 'none', isConnected: false }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: false }, false],
])('reports the state %j as offline: %s', async (state, isOffline) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue(state as NetInfoState);

  expect(await networkService.checkIsOffline()).toBe(isOffline);
});
