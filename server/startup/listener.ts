import { once } from 'node:events';
import * as http from 'node:http';
import * as https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Express, RequestHandler } from 'express';
import type { Settings } from '../settings';

// Longer than a proxy's own, so that it never reuses a connection as we close it.
const KEEP_ALIVE_MS = 125_000;

/** A load balancer probes /health without TLS; it tells nothing but "up". */
export function httpsOnly(publicUrl: string): RequestHandler {
  return (request, response, next) => {
    if (request.secure || request.path === '/health') next();
    else response.redirect(308, publicUrl + request.path);
  };
}

export interface Listener {
  port: number;
  /** Takes no more requests, and waits for those under way. */
  close: () => Promise<void>;
}

export async function listen(
  app: Express,
  { tls, host, port }: Settings,
): Promise<Listener> {
  const server = tls ? https.createServer(tls, app) : http.createServer(app);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const underWay = new Set<http.ServerResponse>();
  server.on('request', (_request, response) => {
    underWay.add(response.once('close', () => underWay.delete(response)));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(): Promise<void> {
      server.close();
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      // A set's loop also reaches what is added meanwhile.
      for (const response of underWay) await once(response, 'close');
      // Browsers open spare connections, for which `close` alone would wait.
      server.closeAllConnections();
    },
  };
}
