import type { Clock } from '../../../src/ports/clock';
import type { Network } from '../../../src/ports/network';
import type { GoogleAccount, TrackerDay } from './account';
import { createHealthServer } from './health-server';
import { createOAuthServer, type OAuthServer } from './oauth-server';

export const OAUTH_ORIGIN = 'https://oauth2.googleapis.com';
export const HEALTH_ORIGIN = 'https://health.googleapis.com';

export interface StandInGoogle {
  account: GoogleAccount;
  oauth: OAuthServer;
  answer: Network['fetch'];
}

interface StandInGoogleOptions {
  clock: Clock;
  days: TrackerDay[];
  pageSize?: number;
}

/** Google's token service and health API for one account, as far as the app uses them. */
export function createStandInGoogle({
  clock,
  days,
  pageSize,
}: StandInGoogleOptions): StandInGoogle {
  const account: GoogleAccount = { healthUserId: '1234', days, consents: true, untickedScopes: [] };
  const oauth = createOAuthServer(account, clock);
  const answerHealthRequest = createHealthServer(account, pageSize);
  return {
    account,
    oauth,
    async answer(url, init) {
      const request = new Request(url, init);
      const { origin, pathname, searchParams } = new URL(url);
      if (origin === OAUTH_ORIGIN) {
        return oauth.answer(pathname, new URLSearchParams(await request.text()));
      }
      const [, accessToken = ''] = request.headers.get('authorization')?.split('Bearer ') ?? [];
      return answerHealthRequest({
        route: `${request.method} ${pathname}`,
        fields: request.method === 'GET' ? Object.fromEntries(searchParams) : await request.json(),
        scopes: oauth.scopesOf(accessToken),
      });
    },
  };
}

/** That network, with every request to Google answered by the stand-in instead. */
export function withStandInGoogle(network: Network, google: StandInGoogle): Network {
  return {
    ...network,
    fetch(url, request) {
      const isForGoogle = [OAUTH_ORIGIN, HEALTH_ORIGIN].includes(new URL(url).origin);
      return isForGoogle ? google.answer(url, request) : network.fetch(url, request);
    },
  };
}
