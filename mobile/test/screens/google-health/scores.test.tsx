import { screen } from '@testing-library/react-native';

import { connectedApp, ordinaryTrackerDays } from '../../support/google';
import { night, reading, RING, syncedApp } from '../../support/health';
import { openApp, tap } from '../../support/screens';
import { TODAY } from '../../support/services';

const RECONNECT_LINK = { name: /Reconnect Google Health/ };

describe('the reconnect link', () => {
  test.each(['/', '/score/recovery', '/score/strain'])(
    'it leads from %s to the fix',
    async (path) => {
      const { services, google } = await connectedApp();
      google.oauth.revoke();
      await openApp(services, path);

      await tap(RECONNECT_LINK.name);
      await tap('Reconnect');

      expect(await screen.findByText(/New readings arrive/)).toBeOnTheScreen();
    },
  );

  test('being offline does not show it', async () => {
    const { services } = await connectedApp();
    services.network.goOffline();

    await openApp(services);

    expect(screen.getByText('HRV is 5% above your usual.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', RECONNECT_LINK)).toBeNull();
  });
});

describe('unscored readings', () => {
  const days = ordinaryTrackerDays(20, {
    oxygenPercent: 94.5,
    skinCelsius: { nightly: 33.5, baseline: 33 },
    zoneMinutes: { fatBurn: 45 },
  });

  test.each([
    ['recovery', 'Blood oxygen 94.5%, usual 97%, From Google Health'],
    ['recovery', 'Skin temperature +0.5 °C, usual ±0 °C, From Google Health'],
    ['strain', 'Active Zone Minutes 45 min, usual 20 min, From Google Health'],
  ])('%s shows “%s”', async (kind, name) => {
    const { services } = await connectedApp({ days });

    await openApp(services, `/score/${kind}`);

    expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
  });

  test('temperature follows the phone’s unit', async () => {
    const { services } = await connectedApp({ days, temperatureUnit: () => 'fahrenheit' });

    await openApp(services, '/score/recovery');

    expect(screen.getByText('+0.9 °F')).toBeOnTheScreen();
  });

  test('a first reading from the health store shows with no usual value', async () => {
    const oxygen = reading('spo2', 96, '03:00', { source: RING });

    await openApp(await syncedApp([...night(TODAY), oxygen]), '/score/recovery');

    const name = 'Blood oxygen 96%, no usual yet, From Ring';
    expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
  });
});
