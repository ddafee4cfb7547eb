import type { FieldProblem, Parsed } from './parsed';

/** By the field's dotted path, as the API reports them. */
export type Problems = Record<string, FieldProblem>;

export type ReadForm<T> =
  { ok: true; value: T } | { ok: false; problems: Problems };

export type FieldReader = <V>(path: string, parsed: Parsed<V>) => V;

/** Builds a value from several typed fields, or gives the problem of each bad one. */
export function readForm<T>(build: (field: FieldReader) => T): ReadForm<T> {
  const problems: Problems = {};
  const value = build(<V>(path: string, parsed: Parsed<V>): V => {
    if (parsed.ok) return parsed.value;
    problems[path] = { code: parsed.code };
    // The value built around this gap is dropped below.
    return undefined as V;
  });
  return Object.keys(problems).length > 0
    ? { ok: false, problems }
    : { ok: true, value };
}
