import { z } from 'zod';
import { DEFAULT_TIMES, breakFits, closesAfterOpening } from '../schedule/week';
import * as f from './fields';

export const dayHours = z.object({
  weekday: z.int().min(0).max(6),
  opens: f.time,
  closes: f.time,
  closed: z.boolean(),
  breakStarts: f.time.nullish(),
  breakEnds: f.time.nullish(),
});

const dayHoursInput = dayHours
  .extend({
    opens: f.clearable(f.time),
    // People write a midnight closing as 00:00.
    closes: f.clearable(
      f.time.overwrite((time) => (time === '00:00' ? '24:00' : time)),
    ),
    closed: z.boolean().default(false),
  })
  .refine(
    ({ closed, opens }) => closed || opens,
    f.problem('required', { path: 'opens' }),
  )
  .refine(
    ({ closed, closes }) => closed || closes,
    f.problem('required', { path: 'closes' }),
  )
  // A closed day may omit its times. The editor shows the defaults on reopening it.
  .transform((day) => ({
    ...day,
    opens: day.opens ?? DEFAULT_TIMES.opens,
    closes: day.closes ?? DEFAULT_TIMES.closes,
  }))
  .refine(
    closesAfterOpening,
    f.problem('closes_before_opening', { path: 'closes' }),
  )
  .refine(breakFits, f.problem('break_outside_hours', { path: 'breakEnds' }));

/** A weekday left out is closed. */
export const weekHours = z
  .array(dayHoursInput)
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
