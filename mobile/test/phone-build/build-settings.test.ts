import { googleRedirectScheme, readBuildSettings } from '../../plugins/build-settings';

test('with nothing set, a build has the default id and no outside service', () => {
  expect(readBuildSettings({})).toEqual({ appId: 'com.example.baseline' });
});

test('an empty variable counts as unset', () => {
  expect(readBuildSettings({ APP_ID: '', COACH_SERVER_URL: '' })).toEqual(readBuildSettings({}));
});

test.each([
  'https://coach.example.com',
  'http://localhost:3000',
  'http://192.168.1.20:3000',
  'http://10.0.2.2:3000',
  'http://laptop.local:3000',
])('%s can be the coaching server', (address) => {
  expect(readBuildSettings({ COACH_SERVER_URL: address }).coachServerUrl).toBe(address);
});

test.each([
  'http://coach.example.com',
  'http://10.example.com',
  'http://localhost.example.com',
  'coach.example.com',
  'ftp://localhost',
])('%s is refused as the coaching server', (address) => {
  expect(() => readBuildSettings({ COACH_SERVER_URL: address })).toThrow('COACH_SERVER_URL');
});

test('a slash at the end of the server’s address is dropped', () => {
  const settings = readBuildSettings({ COACH_SERVER_URL: 'https://coach.example.com/' });
  expect(settings.coachServerUrl).toBe('https://coach.example.com');
});

test('an id that only one of the phones allows is refused', () => {
  expect(() => readBuildSettings({ APP_ID: 'com.my-team.baseline' })).toThrow('APP_ID');
});

test('Google’s redirect scheme is the client id backwards', () => {
  expect(googleRedirectScheme('12-ab.apps.googleusercontent.com')).toBe(
    'com.googleusercontent.apps.12-ab',
  );
});
