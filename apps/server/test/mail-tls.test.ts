import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../src/config/server-config.js';
import { MailService } from '../src/modules/mail/mail.service.js';

/** Sends with the options that `smtpUrl` gets, but to a local server that offers no TLS. */
async function sendWithoutTls(smtpUrl: string): Promise<void> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, acknowledge) => void stream.on('end', acknowledge).resume(),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const config = loadConfig({
    DATABASE_URL: 'postgres://127.0.0.1/school',
    STORAGE_DIRECTORY: 'files',
    MAIL_FROM: 'deskleaf@school.example',
    SMTP_URL: smtpUrl,
  });
  const url = new URL(config.mail!.smtpUrl);
  url.host = `127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
  const service = new MailService({ ...config, mail: { ...config.mail!, smtpUrl: url.href } });
  await service.sendText('ada@school.example', 'Code', 'ABCD');
}

it.each([
  'smtp://mail.school.example:587',
  'smtp://192.0.2.1',
  'smtp://127.0.0.1.school.example',
  'smtp://mail.school.example?requireTLS=false&ignoreTLS=true',
])('sends nothing in plain text to %s', async (smtpUrl) => {
  await expect(sendWithoutTls(smtpUrl)).rejects.toThrow('STARTTLS');
});

it.each(['smtp://127.0.0.1:25', 'smtp://localhost', 'smtp://[::1]'])(
  'sends in plain text to %s',
  async (smtpUrl) => {
    await expect(sendWithoutTls(smtpUrl)).resolves.toBeUndefined();
  },
);
