import { useSession } from './session';

/** The Date header is whole seconds and arrives late: less than this is noise. */
const TOLERANCE_MS = 5000;

/** Now, by the server's clock as last heard. */
export function serverNow(): Date {
  return new Date(Date.now() + useSession.getState().clockSkewMs);
}

export function followServerClock(now: Date): void {
  if (Math.abs(now.getTime() - serverNow().getTime()) > TOLERANCE_MS) {
    useSession.setState({ clockSkewMs: now.getTime() - Date.now() });
  }
}
