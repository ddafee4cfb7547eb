import { text } from 'node:stream/consumers';
import smpp from 'smpp';
import { SMTPServer } from 'smtp-server';
import { loopbackCertificate } from './certificates';
import { listen } from './listen';

/** A real SMTP server on loopback. `received` holds `{user, to, raw}`, oldest first. */
export async function startSmtp({ port = 0, ...options } = {}) {
  const received = [];
  const smtp = new SMTPServer({
    ...loopbackCertificate(),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, done) =>
      done(null, { user: `${username}:${password}` }),
    onData(stream, { envelope, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((raw) => {
        received.push({ user, to, raw });
        done();
      }, done);
    },
    ...options,
  });
  smtp.on('error', () => {});
  const url = `smtp://aprumo:p%40ss@${await listen(smtp.server, port)}`;
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  return { url, received, stop };
}

/** A real SMPP server on loopback. `received` holds its PDUs, oldest first. */
export async function startSmpp({
  certificate = undefined,
  hangUp = false,
} = {}) {
  const received = [];
  const gateway = smpp.createServer(certificate ?? {}, (session) => {
    session.on('error', () => {});
    session.on('pdu', (pdu) => {
      received.push(pdu);
      const refused = pdu.password && pdu.password !== 'secret';
      if (hangUp) session.destroy();
      else session.send(pdu.response({ command_status: refused ? 14 : 0 }));
    });
  });
  const url = `${certificate ? 'ssmpp' : 'smpp'}://aprumo:secret@${await listen(gateway)}`;
  return { url, received, stop: () => void gateway.close() };
}
