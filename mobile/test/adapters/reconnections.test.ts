import { onlyOnReconnecting } from '../../src/adapters/reconnections';

const ONLINE = { isConnected: true, isInternetReachable: true };
const WITHOUT_INTERNET = { isConnected: true, isInternetReachable: false };
const OFFLINE = { isConnected: false, isInternetReachable: false };

function countReconnections(states) {
  const listener = jest.fn();
  states.forEach(onlyOnReconnecting(listener));
  return listener.mock.calls.length;
}

test('each return from being offline is a reconnection', () => {
  expect(countReconnections([OFFLINE, ONLINE, OFFLINE, ONLINE])).toBe(2);
});

test('a further report of the same connection is no reconnection', () => {
  expect(countReconnections([OFFLINE, ONLINE, ONLINE, ONLINE])).toBe(1);
});

test('joining a network that has no internet is no reconnection', () => {
  expect(countReconnections([OFFLINE, WITHOUT_INTERNET])).toBe(0);
});
