import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './smtp-mailer.ts';

it('delivers a message to an SMTP server', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      messages.push(await text(stream));
      acknowledge();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpServer.server.address().port}`, 'paraph@example.test');

  await mailer.sendMail({ to: 'user@example.test', subject: 'Code', text: '123456' });

  expect(messages).toEqual([expect.stringMatching(/To: user@example\.test.*123456/s)]);
});
