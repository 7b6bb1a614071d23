import type { Mailer } from '../src/mailer';

export const loggingMailer: Mailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

export interface Inbox extends Mailer {
  latestCode(email: string): string;
}

/** A mailer that keeps the codes for a test to read. */
export function createInbox(): Inbox {
  const codes = new Map<string, string>();
  return {
    async sendSignInCode(email, code) {
      codes.set(email, code);
    },
    latestCode(email) {
      const code = codes.get(email);
      if (!code) throw new Error(`No code was sent to ${email}.`);
      return code;
    },
  };
}
