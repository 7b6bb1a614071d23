import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../ports/network';
import { onlyOnReconnecting } from './reconnections';

export const phoneNetwork: Network = {
  fetch: (url, request) => fetch(url, request),
  onReconnect(listener) {
    const subscription = addNetworkStateListener(onlyOnReconnecting(listener));
    return () => subscription.remove();
  },
};
