import { createTransport } from 'nodemailer';
import { isLoopback } from './loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server took the message. */
  send(mail: Mail): Promise<void>;
}

export interface SmtpSettings {
  /** `smtp://user:password@host:587` (STARTTLS) or `smtps://…:465`. */
  url: string;
  from: string;
}

const TIMEOUT_MS = 10_000;

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const local = isLoopback(hostname);
  const transport = createTransport({
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    // A relay on the same machine rarely has a certificate for "localhost".
    ignoreTLS: local,
    auth: username
      ? {
          user: decodeURIComponent(username),
          pass: decodeURIComponent(password),
        }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }): Promise<void> {
      // As an object the address is never read as a list of recipients.
      const recipient = { name: '', address: to };
      await transport.sendMail({ from, to: recipient, subject, text });
    },
  };
}
