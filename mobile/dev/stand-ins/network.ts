import type { Network } from '../../src/ports/network';

export interface StandInNetwork extends Network {
  /** Every request that the app tried to make, answered or not. */
  requests: { url: string; request: RequestInit }[];
  /** Answers the requests whose address starts with that prefix. No other gets through. */
  serve(urlPrefix: string, answer: Network['fetch']): void;
  goOffline(): void;
  reconnect(): void;
}

export function createStandInNetwork(): StandInNetwork {
  const requests: StandInNetwork['requests'] = [];
  const servers = new Map<string, Network['fetch']>();
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    requests,
    serve: (urlPrefix, answer) => servers.set(urlPrefix, answer),
    async fetch(url, request) {
      requests.push({ url, request });
      const [, answer] = [...servers].find(([urlPrefix]) => url.startsWith(urlPrefix)) ?? [];
      if (!isOnline || !answer) throw new TypeError('Network request failed');
      return answer(url, request);
    },
    onReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    goOffline() {
      isOnline = false;
    },
    reconnect() {
      isOnline = true;
      listeners.forEach((listener) => listener());
    },
  };
}
