import type { NetworkState } from 'expo-network';

/** Android reports the network's state again at every change of signal strength or speed. */
export function onlyOnReconnecting(listener: () => void): (state: NetworkState) => void {
  let wasOnline = false;
  return ({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasOnline) listener();
    wasOnline = isInternetReachable;
  };
}
