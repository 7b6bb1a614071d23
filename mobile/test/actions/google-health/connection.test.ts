import { SCOPES } from '../../../dev/stand-ins/google/data-types';
import { disconnectGoogleHealth } from '../../../src/actions/google-health/disconnect-google-health';
import { syncGoogleHealth } from '../../../src/actions/google-health/sync-google-health';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { connect, problemOf, storedValues } from '../../support/google';
import { connectedAppOverHttp, fitbitAppOverHttp } from '../../support/google-server';
import { scoresOn } from '../../support/health';

describe('connecting', () => {
  test('it asks for two read-only scopes and no other', async () => {
    const { services } = await fitbitAppOverHttp();
    const authorize = jest.spyOn(services.googleSignIn, 'authorize');

    await connect(services);

    expect(authorize).toHaveBeenCalledWith([SCOPES.metrics, SCOPES.activity]);
  });

  test('Google’s HRV feeds Recovery at once', async () => {
    const { services } = await connectedAppOverHttp();

    const { recovery } = await scoresOn(services);

    expect(recovery.value).toBe(62);
    expect(recovery.factors[0]).toMatchObject({ kind: 'hrv_rmssd', sourceName: 'Google Health' });
  });

  test('backing out of the consent page sends nothing', async () => {
    const { services, google } = await fitbitAppOverHttp();
    google.account.consents = false;

    await connect(services);

    expect(services.network.requests).toEqual([]);
  });

  test('an account with no health profile is turned down and its tokens given back', async () => {
    const { services, google } = await fitbitAppOverHttp();
    google.account.healthUserId = null;

    await expect(connect(services)).rejects.toThrow('has no Google Health profile');

    expect(await services.secrets.read('googleTokens')).toBeNull();
    expect(google.oauth.isRevoked()).toBe(true);
  });

  test('allowing nothing does not connect', async () => {
    const { services, google } = await fitbitAppOverHttp();
    google.account.untickedScopes = Object.values(SCOPES);

    await expect(connect(services)).rejects.toThrow('wasn’t allowed to read');

    expect(await services.secrets.read('googleTokens')).toBeNull();
  });

  test('tokens that outlived an uninstall are not used', async () => {
    const { services } = await connectedAppOverHttp();
    services.settings.setState(DEFAULT_SETTINGS);

    await syncGoogleHealth(services);

    expect(services.network.requests).toEqual([]);
  });
});

describe('reconnecting', () => {
  test('it clears a refusal', async () => {
    const { services, google } = await connectedAppOverHttp();
    google.oauth.revoke();
    await syncGoogleHealth(services);

    await connect(services);

    expect(await problemOf(services)).toBeNull();
  });

  test('another account does not inherit the first one’s values', async () => {
    const { services, google } = await connectedAppOverHttp();
    Object.assign(google.account, { healthUserId: 'someone-else', days: [] });

    await connect(services);

    expect(await storedValues(services)).toEqual([]);
    expect((await scoresOn(services)).recovery.value).toBe(50);
  });
});

describe('disconnecting', () => {
  test('it revokes the tokens and forgets them', async () => {
    const { services, google } = await connectedAppOverHttp();

    expect(await disconnectGoogleHealth(services)).toEqual({ isRevoked: true });

    expect(google.oauth.isRevoked()).toBe(true);
    expect(await services.secrets.read('googleTokens')).toBeNull();
  });

  test('it removes the values and scores again', async () => {
    const { services } = await connectedAppOverHttp();

    await disconnectGoogleHealth(services);

    expect(await storedValues(services)).toEqual([]);
    expect((await scoresOn(services)).recovery.value).toBe(50);
  });

  test('offline, the phone still forgets', async () => {
    const { services } = await connectedAppOverHttp();
    services.network.goOffline();

    expect(await disconnectGoogleHealth(services)).toEqual({ isRevoked: false });

    expect(await services.secrets.read('googleTokens')).toBeNull();
  });

  test('tokens that were already dead count as revoked', async () => {
    const { services, google } = await connectedAppOverHttp();
    google.oauth.revoke();

    expect(await disconnectGoogleHealth(services)).toEqual({ isRevoked: true });
  });
});
