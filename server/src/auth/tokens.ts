import { subtle } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '90 days';

export interface Tokens {
  issue(userId: string): Promise<string>;
  /** Gives undefined for a token that is malformed, expired or not ours. */
  readUserId(token: string): Promise<string | undefined>;
}

export async function createTokens(secret: string): Promise<Tokens> {
  // Given plain bytes, jose would import the key again for every request.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    issue(userId) {
      return new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setIssuedAt()
        .setExpirationTime(TOKEN_LIFETIME)
        .sign(key);
    },
    async readUserId(token) {
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
        return payload.sub;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
