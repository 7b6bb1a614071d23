import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../ports/network';

export const phoneNetwork: Network = {
  fetch: (url, request) => fetch(url, request),
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
