import { z } from 'zod';
import { breakFits, closesAfterOpening } from '../schedule/week';
import * as f from './fields';

export const dayHours = z.object({
  weekday: z.int().min(0).max(6),
  opens: f.time,
  closes: f.time,
  closed: z.boolean(),
  breakStarts: f.time.nullish(),
  breakEnds: f.time.nullish(),
});

const checkedDay = dayHours
  .extend({
    // People write a midnight closing as 00:00.
    closes: f.time.overwrite((time) => (time === '00:00' ? '24:00' : time)),
    closed: z.boolean().default(false),
  })
  .refine(
    closesAfterOpening,
    f.problem('closes_before_opening', { path: 'closes' }),
  )
  .refine(breakFits, f.problem('break_outside_hours', { path: 'breakEnds' }));

/** A weekday left out is closed. */
export const weekHours = z
  .array(checkedDay)
  .max(7)
  .refine(
    (week) => new Set(week.map(({ weekday }) => weekday)).size === week.length,
    f.problem('repeated'),
  );

export const openNow = z.object({
  open: z.boolean(),
  until: z
    .object({ date: z.string(), time: z.string(), inDays: z.int() })
    .nullable(),
});
