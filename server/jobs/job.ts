import type { Context } from '../context';

/** Work done outside a request. A failed run is retried, so it must be safe to repeat. */
export interface Job<Payload = void> {
  /** For a periodic job: a crontab time in UTC. One process runs each tick. */
  cron?: string;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}
