import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { loopbackCertificate } from '../../support/certificates';
import { startSmpp, startSmtp } from '../../support/message-servers';
import { buildProduction, startProduction } from '../../support/production';
import { exportSite } from './export-app';
import { test as base } from './fixtures';

export const test = base.extend({
  build: [
    async ({}, use) => {
      const build = await buildProduction();
      const { cert, key } = loopbackCertificate();
      await writeFile(join(build, 'tls.pem'), cert + key);
      await cp(exportSite(), join(build, 'site'), { recursive: true });
      await use(build);
      await rm(build, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** The production server over TLS, on the database that `server` fills. */
  async site({ build, server, open }, use) {
    server.clock.hold(null);
    const [smtp, smpp] = await Promise.all([startSmtp(), startSmpp()]);
    const production = await startProduction(build, {
      DATABASE_URL: server.databaseUrl,
      TLS_PROXY: '',
      TLS_CERT_FILE: 'tls.pem',
      TLS_KEY_FILE: 'tls.pem',
      SMTP_URL: smtp.url,
      SMPP_URL: smpp.url,
      SMS_FROM: 'Aprumo',
    });
    await use({
      open: (path) => open(production.url + path, { ignoreHTTPSErrors: true }),
      outbox: {
        read: (phone) =>
          smpp.received
            .filter((pdu) => `+${pdu.destination_addr}` === phone)
            .map((pdu) => ({ text: pdu.short_message.message }))
            .reverse(),
      },
    });
    await production.stop();
    smtp.stop();
    smpp.stop();
  },
});
