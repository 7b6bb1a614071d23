import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@baseline/contract/auth';
import { INVITE_CODE_LENGTH } from '@baseline/contract/links';

const DIGITS = '0123456789';
// Without 0, O, 1, I and L, which people mix up.
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const COACH_KEY_BYTES = 32;

function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function newSignInCode(): string {
  return randomCode(DIGITS, SIGN_IN_CODE_LENGTH);
}

export function newInviteCode(): string {
  return randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
}

export function newCoachKey(): string {
  return `coach_${randomBytes(COACH_KEY_BYTES).toString('base64url')}`;
}

/** A key is too long to guess, so its hash needs no secret and outlives a change of secret. */
export function hashCoachKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export type KeyedHash = (purpose: string, ...values: string[]) => string;

/** Codes are short enough to try them all, so their hashes must be useless without the secret. */
export function createKeyedHash(secret: string): KeyedHash {
  return (...parts) => createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
