import { createHmac } from 'node:crypto';
import type { Runtime } from '../../context';

/** Phones and six-digit codes are few enough to try them all against a plain hash. */
export function keyedHash({ config }: Runtime, ...parts: string[]): string {
  return createHmac('sha256', config.secret)
    .update(parts.join('\n'))
    .digest('base64url');
}
