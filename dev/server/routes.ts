import * as f from '@aprumo/domain/api/fields';
import type { Runtime } from '@aprumo/server/context';
import { parseInput } from '@aprumo/server/http/input';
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
const clockBody = z.object({ now: f.instant.nullable() });
const planBody = z.object({ state: z.enum(devPlanStates) });

export function devRoutes(
  runtime: Runtime,
  outbox: Outbox,
  clock: HeldClock,
): Router {
  const router = express.Router().use(express.json());

  router.get('/outbox', (request, response) => {
    response.json({
      items: outbox.read(parseInput(outboxQuery, request.query).to),
    });
  });

  router.get('/logins', (_request, response) => {
    response.json({ items: Object.values(testLogins) });
  });

  router.post('/clock', (request, response) => {
    clock.hold(parseInput(clockBody, request.body).now);
    response.json({ now: clock.now() });
  });

  router.post('/shops/:shopId/plan', async (request, response) => {
    const { state } = parseInput(planBody, request.body);
    const shopId = parseInput(f.id, request.params.shopId);
    response.json({ premiumUntil: await setDevPlan(runtime, shopId, state) });
  });

  return router;
}
