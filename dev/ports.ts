import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Binds and releases `port`, and returns its number. Port 0 selects a free one. */
async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/**
 * Returns the port set in `variableName`, or exits if that port is unavailable.
 * With the variable unset, returns `defaultPort`, or any free port if it is taken.
 */
export async function resolvePort(
  host: string,
  variableName: 'API_PORT' | 'APP_PORT',
  defaultPort: number,
): Promise<number> {
  const configuredPort = process.env[variableName];
  try {
    if (configuredPort) return await probePort(host, Number(configuredPort));
    return await probePort(host, defaultPort).catch(() => probePort(host, 0));
  } catch (error) {
    console.error(
      `Set ${variableName} to a port that is free on ${host} (${(error as Error).message}).`,
    );
    process.exit(1);
  }
}
