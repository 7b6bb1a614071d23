import { z } from 'zod';
import { idSchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

const signInCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
  );

/** `POST /auth/request` takes this, mails a code and answers 204. */
export const codeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/verify` takes this and answers with a `SignIn`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** Every other call, `DELETE /account` among them, sends the token as a Bearer token. */
export const signInSchema = z.object({ token: z.string(), userId: idSchema, email: z.string() });
export type SignIn = z.infer<typeof signInSchema>;
