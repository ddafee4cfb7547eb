import smpp from 'smpp';
import { isLoopback } from './loopback';

export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects unless the gateway took the message. */
  send(sms: Sms): Promise<void>;
}

export interface SmppSettings {
  /** `ssmpp://systemId:password@host:3550`; plain `smpp://` on loopback only. */
  url: string;
  /** The sender's name or short code, as registered with the gateway. */
  from: string;
  destinationTon?: number;
  destinationNpi?: number;
}

const TIMEOUT_MS = 10_000;
const SMPP_3_4 = 0x34;
const LONGEST_TEXT = 140;

export function isSafeSmppUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return (
    protocol === 'ssmpp:' || (protocol === 'smpp:' && isLoopback(hostname))
  );
}

/** Carriers garble Portuguese accents, and the library splits no long text. */
function plainText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[^\w\n !"#$%&'()*+,./:;<=>?@-]/g, '')
    .slice(0, LONGEST_TEXT);
}

/** Connects once per message, since the library does not reconnect. */
export function smppSender(settings: SmppSettings): SmsSender {
  const { url, from, destinationTon = 1, destinationNpi = 1 } = settings;
  if (!isSafeSmppUrl(url)) throw new Error('SMPP needs TLS: use ssmpp://');
  const { username, password } = new URL(url);

  return {
    async send({ to, text }): Promise<void> {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const session = smpp.connect({ url, signal });
      const broken = new Promise<never>((_, reject) => {
        session.on('error', reject);
        session.on('close', () => reject(new Error('SMPP connection closed')));
      });

      async function call(
        command: 'bind_transmitter' | 'submit_sm' | 'unbind',
        fields: Record<string, string | number>,
      ): Promise<void> {
        const status = await Promise.race([
          broken,
          new Promise<number>((resolve) => {
            session[command](fields, (reply) => resolve(reply.command_status));
          }),
        ]);
        if (status !== 0) throw new Error(`SMPP ${command}: status ${status}`);
      }

      try {
        await call('bind_transmitter', {
          system_id: decodeURIComponent(username),
          password: decodeURIComponent(password),
          interface_version: SMPP_3_4,
        });
        await call('submit_sm', {
          source_addr: from,
          destination_addr: to.replace('+', ''),
          dest_addr_ton: destinationTon,
          dest_addr_npi: destinationNpi,
          data_coding: 0,
          short_message: plainText(text),
        });
        // The message is taken: a failed goodbye must not have it sent again.
        await call('unbind', {}).catch(() => undefined);
      } finally {
        session.destroy();
      }
    },
  };
}
