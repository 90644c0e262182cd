import NetInfo from '@react-native-community/netinfo';
import { settings } from '../config/settings';
import { watchConnection } from './network';

test('only our server is probed, and an unfinished probe counts as online', () => {
  const onChange = jest.fn();
  watchConnection(onChange);
  const { configure, addEventListener } = NetInfo;
  expect(configure).toHaveBeenCalledWith({
    reachabilityUrl: `${settings.apiUrl}/health`,
    useNativeReachability: false,
  });
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );

  const [report] = addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(onChange.mock.calls.flat()).toEqual([true, false, false]);
});
