import { expect, onTestFinished, test, vi } from 'vitest';
import { startSmtp } from '../../test/support/message-servers';
import { isLoopback } from './loopback';
import { smtpMailer } from './mailer';

vi.mock('./loopback', { spy: true });

const mail = { to: 'ana@example.com', subject: 'Aviso', text: 'Código 123456' };

async function setUp(options = {}) {
  const { url, received, stop } = await startSmtp(options);
  onTestFinished(stop);
  return { received, mailer: smtpMailer({ url, from: 'oi@example.com' }) };
}

test('signs in and delivers the message with its accents', async () => {
  const { mailer, received } = await setUp();
  await mailer.send(mail);
  expect(received).toMatchObject([{ user: 'aprumo:p@ss', to: [mail.to] }]);
  expect(received[0].raw).toContain('C=C3=B3digo 123456');
});

test('a line break in the subject adds no header', async () => {
  const { mailer, received } = await setUp();
  await mailer.send({ ...mail, subject: 'Oi\r\nBcc: other@example.com' });
  expect(received[0].to).toEqual([mail.to]);
  expect(received[0].raw).not.toMatch(/^Bcc:/m);
});

test('a refusal is an error, so that the message is tried again', async () => {
  const { mailer } = await setUp({
    onRcptTo: (_address, _session, done) => done(new Error('Mailbox full')),
  });
  await expect(mailer.send(mail)).rejects.toThrow('Mailbox full');
});

test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['has an untrusted certificate', {}, /self.signed/],
])('nothing goes to another host that %s', async (_, options, reason) => {
  vi.mocked(isLoopback).mockReturnValueOnce(false);
  const { mailer, received } = await setUp(options);
  await expect(mailer.send(mail)).rejects.toThrow(reason);
  expect(received).toEqual([]);
});
