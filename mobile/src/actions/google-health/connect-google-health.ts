import type { GoogleSignIn } from '../../ports/google-sign-in';
import type { Services } from '../services';
import { startConnection } from './connection';
import { GoogleError } from './google-error';
import { GOOGLE_SCOPES, readHealthUserId } from './health-api';
import { exchangeCode, revokeTokens } from './oauth';
import { createSession, type Session } from './session';
import { syncGoogleHealth } from './sync-google-health';

async function requireHealthProfile(services: Services, session: Session): Promise<string> {
  try {
    return await readHealthUserId(session);
  } catch (error) {
    // Only then is the account sure to be of no use. Revoking ends its earlier tokens too.
    const hasNoProfile = error instanceof GoogleError && error.problem === 'no_profile';
    if (hasNoProfile) await revokeTokens(services, session.latestTokens());
    throw error;
  }
}

/** Also reconnects. If the user backs out or it fails, an earlier connection stays as it was. */
export async function connectGoogleHealth(services: Services, signIn: GoogleSignIn): Promise<void> {
  const authorization = await signIn.authorize(GOOGLE_SCOPES);
  if (!authorization) return;

  const tokens = await exchangeCode(services, signIn.clientId, authorization);
  const session = createSession(services, tokens);
  const healthUserId = await requireHealthProfile(services, session);
  await startConnection(services, {
    id: services.newId(),
    healthUserId,
    tokens: session.latestTokens(),
  });
  await syncGoogleHealth(services);
}
