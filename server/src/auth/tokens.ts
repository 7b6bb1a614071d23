import { subtle } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '90 days';
const MAX_REMEMBERED_TOKENS = 10_000;

interface Claims {
  sub: string;
  /** In seconds since 1970. */
  exp: number;
}

export interface Tokens {
  issue(userId: string): Promise<string>;
  /** Gives undefined for a token that is malformed, expired or not ours. */
  readUserId(token: string): Promise<string | undefined>;
}

export async function createTokens(secret: string): Promise<Tokens> {
  // Given plain bytes, jose would import the key again for every token.
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);

  // Checking a signature is the dearest step of a request, and a phone makes its calls in bursts.
  const verified = new Map<string, Claims>();

  async function verify(token: string): Promise<Claims | undefined> {
    try {
      const { payload } = await jwtVerify<Claims>(token, key, { algorithms: [ALGORITHM] });
      if (verified.size >= MAX_REMEMBERED_TOKENS) verified.clear();
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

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
      const claims = verified.get(token) ?? (await verify(token));
      return claims && claims.exp * 1000 > Date.now() ? claims.sub : undefined;
    },
  };
}
