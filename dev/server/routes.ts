import * as f from '@aprumo/domain/api/fields';
import { contextOf, type Runtime } from '@aprumo/server/context';
import { parseInput } from '@aprumo/server/http/input';
import { enqueue } from '@aprumo/server/jobs/queue';
import { rateLimits } from '@aprumo/server/models/requests';
import { sql } from 'drizzle-orm';
import express, { type Router } from 'express';
import { z } from 'zod';
import { testLogins } from '../sample/logins';
import type { HeldClock, Outbox } from './stand-ins';
import { devPlanStates, setDevPlan } from './store';

// A phone's unescaped + arrives as a space.
const outboxQuery = z.object({
  to: z
    .string()
    .overwrite((to) => to.replace(/^ /, '+'))
    .optional(),
});
// Both `null` and `{now: null}` release the clock.
const clockBody = z.object({ now: f.instant.nullish() }).nullish();
const planBody = z.object({ state: z.enum(devPlanStates) });

/** The rate limiter reads the system clock, so its expiry times are shifted instead. */
async function advanceRateLimits(
  { db }: Runtime,
  advanceMs: number,
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ expire: sql`${rateLimits.expire} - ${advanceMs}` });
}

export function createDevRouter(
  runtime: Runtime,
  outbox: Outbox,
  clock: HeldClock,
): Router {
  const router = express.Router();
  router.use(express.json({ strict: false, type: () => true }));

  router.get('/outbox', (request, response) => {
    response.json({
      items: outbox.read(parseInput(outboxQuery, request.query).to),
    });
  });

  router.get('/logins', (_request, response) => {
    response.json({ items: Object.values(testLogins) });
  });

  router.post('/clock', async (request, response) => {
    const previousTime = clock.now().getTime();
    clock.hold(parseInput(clockBody, request.body)?.now ?? null);
    const advanceMs = clock.now().getTime() - previousTime;
    if (advanceMs > 0) await advanceRateLimits(runtime, advanceMs);
    // Reminders that are now due would otherwise wait for the next cron tick.
    await enqueue(contextOf(runtime), 'releaseReminders', undefined);
    response.json({ now: clock.now() });
  });

  router.post('/shops/:shopId/plan', async (request, response) => {
    const { state } = parseInput(planBody, request.body);
    const shopId = parseInput(f.id, request.params.shopId);
    response.json({ premiumUntil: await setDevPlan(runtime, shopId, state) });
  });

  return router;
}
