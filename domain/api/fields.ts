import { z } from 'zod';
import { daysBetween } from '../days';
import { limits } from '../limits';
import { parsePercent } from '../typed/numbers';
import type { FieldCode, Parsed } from '../typed/parsed';
import { parsePhone } from '../typed/phone';
import { cleanLine, cleanText } from '../typed/text';

/** Options for `refine` that report one of the app's field problems. */
export function problem(
  code: FieldCode,
  { limit, path }: { limit?: number; path?: string } = {},
): { params: { code: FieldCode; limit?: number }; path: string[] } {
  return { params: { code, limit }, path: path ? [path] : [] };
}

/** Text as a person typed it, read by one of the parsers in `typed/`. */
export function typed<T>(
  parse: (text: string) => Parsed<T>,
): z.ZodType<T, string> {
  return z
    .string()
    .max(300)
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      const code = text.trim() === '' ? 'required' : parsed.code;
      context.addIssue({ code: 'custom', ...problem(code) });
      return z.NEVER;
    });
}

/** A field that may be left out (unchanged), or blank or null (cleared). */
export function clearable<T>(
  field: z.ZodType<T, string>,
): z.ZodOptional<z.ZodType<T | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((value) => (value && cleanText(value) ? value : null))
    .pipe(field.nullable())
    .optional();
}

export const line = (max: number): z.ZodString =>
  z.string().overwrite(cleanLine).min(1).max(max);
export const text = (max: number): z.ZodString =>
  z.string().overwrite(cleanText).max(max);

export const id = z.guid().toLowerCase();
export const name = line(limits.nameLength);
export const note = text(limits.noteLength);
export const phone = typed(parsePhone);
export const search = z.string().overwrite(cleanLine).max(limits.nameLength);

const inThisCentury = (iso: string): boolean => iso.startsWith('20');
export const day = z.iso.date({ abort: true }).refine(inThisCentury);
/** ISO 8601 with `Z` or an offset. Seconds are optional. */
export const instant = z
  .string()
  .meta({ format: 'date-time' })
  .pipe(
    z.union([
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ]),
  )
  .refine(inThisCentury)
  .transform((iso) => new Date(iso));
/** `HH:mm` on the shop's wall; `24:00` is the day's end. */
export const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const cents = (max: number, min = 0): z.ZodInt =>
  z
    .int()
    .min(min)
    .refine((value) => value <= max, problem('money_too_big', { limit: max }));

/** From 0 to 100, with up to two decimals: a number, or as typed. */
export const percent = z
  .union([z.number(), z.string()])
  .transform((value) => String(value))
  .pipe(typed(parsePercent));

export const period = z
  .object({ from: day, to: day })
  .refine(
    ({ from, to }) => from <= to,
    problem('ends_before_start', { path: 'to' }),
  )
  .refine(
    ({ from, to }) => daysBetween(from, to) < limits.periodDays,
    problem('period_too_long', { path: 'to', limit: limits.periodDays }),
  );

/** With `preview=true` a write is answered and then rolled back. */
export const previewQuery = z.object({ preview: z.stringbool().optional() });

/** A place in a list that is ordered by an instant and an id. */
export const cursor = z
  .string()
  .transform((value) => value.split('_'))
  .pipe(z.tuple([instant, id]));

/** A place in a list that is ordered by a counter. */
export const position = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const list = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().optional() });

/** Paths on the API's host. */
export const photo = z.object({ smallUrl: z.string(), largeUrl: z.string() });
export type Photo = z.infer<typeof photo>;
