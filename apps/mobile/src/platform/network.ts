import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has any network, now and on each change. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  // Its own probe would call a Google address. The app asks our server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
