import NetInfo from '@react-native-community/netinfo';
import { settings } from '../config/settings';

export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  // By default NetInfo probes a Google host. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${settings.apiUrl}/health`,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
