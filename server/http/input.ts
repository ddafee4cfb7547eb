import type { Call } from '@aprumo/domain/api/call';
import { id } from '@aprumo/domain/api/fields';
import { problemsOf } from '@aprumo/domain/api/problems';
import { cleanLine } from '@aprumo/domain/typed/text';
import type { Request } from 'express';
import type { z } from 'zod';
import { Refusal, invalidFields } from '../refusal';

/** The path's parts. An id that is none names no record. */
function readParams(request: Request): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const read = name.endsWith('Id')
      ? id.safeParse(value).data
      : cleanLine(String(value));
    if (!read) throw new Refusal('not_found');
    params[name] = read;
  }
  return params;
}

export function parseInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw invalidFields(problemsOf(result.error));
  return result.data;
}

export interface AnyInput {
  params: Record<string, string>;
  query?: { preview?: boolean };
  body: unknown;
  address: string;
  authorization?: string;
}

export function readInput(call: Call, request: Request): AnyInput {
  return {
    params: readParams(request),
    query:
      call.query &&
      (parseInput(call.query, request.query) as AnyInput['query']),
    body: call.upload
      ? (request.body ?? Buffer.alloc(0))
      : call.body && parseInput(call.body, request.body ?? {}),
    authorization: request.headers.authorization,
    get address(): string {
      return request.ip ?? '';
    },
  };
}
