import type { z } from 'zod';
import type { FieldProblem } from '../typed/parsed';
import type { ParamName } from './call';
import type { calls, errors } from './index';

export type Api = typeof calls;
export type CallName = keyof Api;
export type ErrorCode = keyof typeof errors;

export type Params<Name extends CallName> = Record<ParamName<Name>, string>;

type Part = 'query' | 'body' | 'reply';

/** A call's query or body as the app sends it. */
export type Sent<Name extends CallName, P extends Part> =
  Api[Name] extends Record<P, infer Schema> ? z.input<Schema> : undefined;

/** A call's query or body once the server has read it. */
export type Read<Name extends CallName, P extends Part> =
  Api[Name] extends Record<P, infer Schema> ? z.output<Schema> : undefined;

export type Reply<Name extends CallName> = Read<Name, 'reply'>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** By the field's dotted path, such as `hours.1.closes`. */
  fields?: Record<string, FieldProblem>;
  /** With `slot_taken`: that day's free times as they are now. */
  slots?: { start: string; time: string }[];
  /** With a refused payout: the amount as it is now. */
  amountCents?: number;
}
