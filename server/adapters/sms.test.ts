import { expect, onTestFinished, test } from 'vitest';
import { loopbackCertificate } from '../../test/support/certificates';
import { startSmpp } from '../../test/support/message-servers';
import { isSafeSmppUrl, smppSender } from './sms';

const sms = {
  to: '+5511987654321',
  text: 'Seu código é 123456 – R$\u00a045 💈',
};

async function setUp({ password = 'secret', ...options } = {}) {
  const gateway = await startSmpp(options);
  onTestFinished(gateway.stop);
  const url = gateway.url.replace('secret', password);
  return { ...gateway, sender: smppSender({ url, from: 'Aprumo' }) };
}

test('binds as SMPP 3.4, submits text that any carrier shows, and unbinds', async () => {
  const { sender, received } = await setUp();
  await sender.send(sms);
  expect(received).toMatchObject([
    {
      command: 'bind_transmitter',
      system_id: 'aprumo',
      interface_version: 0x34,
    },
    {
      command: 'submit_sm',
      source_addr: 'Aprumo',
      destination_addr: '5511987654321',
      data_coding: 0,
      short_message: { message: 'Seu codigo e 123456 - R$ 45 ' },
    },
    { command: 'unbind' },
  ]);
});

test.each([
  ['a wrong password', { password: 'wrong' }, /status 14/],
  ['a dropped connection', { hangUp: true }, /closed|ECONNRESET/],
  [
    'an untrusted certificate',
    { certificate: loopbackCertificate() },
    /self.signed/,
  ],
])('%s is an error and submits nothing', async (_, options, reason) => {
  const { sender, received } = await setUp(options);
  await expect(sender.send(sms)).rejects.toThrow(reason);
  expect(received.map((pdu) => pdu.command)).not.toContain('submit_sm');
});

test('plain SMPP is for loopback only', () => {
  expect(isSafeSmppUrl('smpp://127.0.0.1')).toBe(true);
  expect(isSafeSmppUrl('smpp://sms.example.com')).toBe(false);
  expect(isSafeSmppUrl('ssmpp://sms.example.com')).toBe(true);
});
