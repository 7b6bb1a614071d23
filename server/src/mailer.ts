import { SIGN_IN_CODE_LIFETIME_MIN } from '@baseline/contract/auth';
import { createTransport } from 'nodemailer';

// The phone gives up after 10 seconds.
const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

function signInText(code: string): string {
  return [
    `Your Baseline sign-in code is ${code}.`,
    `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n');
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // A code must not cross a network in the clear.
    requireTLS: new URL(smtpUrl).hostname !== 'localhost',
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      const subject = 'Your Baseline sign-in code';
      await transport.sendMail({ from, to: email, subject, text: signInText(code) });
    },
  };
}
