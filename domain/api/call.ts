import type { z } from 'zod';

/**
 * Who may make a call. `staff` and `owner` are about the shop in the path's
 * `:shopId`. A deactivated barber passes only `formerStaff`, which is for reads.
 */
export type Access = 'public' | 'user' | 'formerStaff' | 'staff' | 'owner';

/** One call, from which validation, the app's types and OpenAPI all follow. */
export interface Call {
  summary: string;
  access: Access;
  /** A free or lapsed shop gets 403. */
  premium?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is an image's bytes instead of JSON. */
  upload?: true;
  /** Without one the answer is 204. */
  reply?: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Keyed by method and path, so that the app needs the types alone. */
export type Calls = Record<`${Method} /${string}`, Call>;

/** Error code to its HTTP status and its message for developers. */
export type Errors = Record<string, readonly [status: number, message: string]>;

export type ParamName<Path> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamName<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;
