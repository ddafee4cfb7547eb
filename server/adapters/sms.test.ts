import smpp from 'smpp';
import { expect, onTestFinished, test } from 'vitest';
import { loopbackCertificate } from '../../test/support/certificates';
import { listen } from '../../test/support/listen';
import { isSafeSmppUrl, smppSender } from './sms';

const sms = {
  to: '+5511987654321',
  text: 'Seu código é 123456 – R$\u00a045 💈',
};

async function setUp({
  password = 'secret',
  tls = false,
  hangUp = false,
} = {}) {
  const received = [];
  const gateway = smpp.createServer(
    tls ? loopbackCertificate() : {},
    (session) => {
      session.on('error', () => {});
      session.on('pdu', (pdu) => {
        received.push(pdu);
        const refused = pdu.password && pdu.password !== 'secret';
        if (hangUp) session.destroy();
        else session.send(pdu.response({ command_status: refused ? 14 : 0 }));
      });
    },
  );
  onTestFinished(() => void gateway.close());
  const url = `${tls ? 'ssmpp' : 'smpp'}://aprumo:${password}@${await listen(gateway)}`;
  return { received, sender: smppSender({ url, from: 'Aprumo' }) };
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
  ['an untrusted certificate', { tls: true }, /self.signed/],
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
