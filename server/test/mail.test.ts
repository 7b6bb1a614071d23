import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createApiClient } from '../dev/api-client';
import { createSmtpMailer } from '../src/mailer';
import { EMAIL, verify } from './support/people';
import { assertRefused } from './support/replies';
import { logLines, startCopy } from './support/world';

/** Asks for a code from a server that mails through a local SMTP server with no TLS. */
async function requestCodeBySmtp({ host = 'localhost', refusal = () => null } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const content = await text(stream);
      mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), content });
      done(refusal(content));
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://${host}:${smtp.server.address().port}`;
  const url = await startCopy({ mailer: createSmtpMailer(smtpUrl, 'sign-in@example.com') });
  const reply = await createApiClient(url).post('/auth/request', { email: EMAIL });
  smtp.close();
  return { reply, mails };
}

const codeIn = (content) => content.match(/code is (\d{8})/)[1];

test('a code sent by real mail signs in', async () => {
  const { mails } = await requestCodeBySmtp();
  assert.deepEqual(mails[0].recipients, [EMAIL]);
  assert.equal((await verify(codeIn(mails[0].content))).status, 200);
});

test('no code is sent without TLS to a host that is not named localhost', async () => {
  const { reply, mails } = await requestCodeBySmtp({ host: '127.0.0.1' });
  assertRefused(reply, 503, 'unavailable');
  assert.deepEqual(mails, []);
});

test("a mail server's refusal is logged without what it quotes", async () => {
  const { mails } = await requestCodeBySmtp({
    refusal: (content) => new Error(`Spam: ${codeIn(content)} to ${EMAIL}`),
  });
  const log = logLines.join('');
  assert.match(log, /EMESSAGE/);
  assert.ok(!log.includes(codeIn(mails[0].content)) && !log.includes(EMAIL));
});
