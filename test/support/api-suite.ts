import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './server';
import { NOW } from './time';

/** One server for a test file. Each test starts at NOW and opens shops of its own. */
export async function serverForFile(options = {}) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.hold(NOW));
  afterAll(() => server.stop());
  return server;
}
