import { z } from 'zod';
import type { Access, Call } from './call';
import { calls, errors } from './index';

const AUDIENCE: Record<Access, string> = {
  public: 'Needs no sign-in.',
  user: 'For any signed-in account.',
  formerStaff: "For the shop's owner and barbers, deactivated ones included.",
  staff: "For the shop's owner and active barbers.",
  owner: "For the shop's owner.",
};

function jsonSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.JSONSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io,
    // Leave out what `format` and `integer` already say.
    override: ({ jsonSchema: part }) => {
      if (part.format) delete part.pattern;
      if (part.minimum === Number.MIN_SAFE_INTEGER) delete part.minimum;
      if (part.maximum === Number.MAX_SAFE_INTEGER) delete part.maximum;
    },
  });
  return rest;
}

const json = (schema: object): object => ({
  content: { 'application/json': { schema } },
});

function parameters(method: string, path: string, call: Call): object[] {
  const text = { type: 'string' };
  const query = call.query ? jsonSchema(call.query, 'input') : {};
  const repeatable = method !== 'GET' && call.access !== 'public';
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: text,
    })),
    ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query.required?.includes(name) ?? false,
      schema,
    })),
    ...(repeatable
      ? [{ name: 'Idempotency-Key', in: 'header', schema: text }]
      : []),
  ];
}

function operation(method: string, path: string, call: Call): object {
  return {
    summary: call.summary,
    description: AUDIENCE[call.access] + (call.premium ? ' Premium only.' : ''),
    security: call.access === 'public' ? [] : [{ token: [] }],
    parameters: parameters(method, path, call),
    requestBody: call.upload
      ? { content: { 'image/*': {} } }
      : call.body && json(jsonSchema(call.body, 'input')),
    responses: {
      [call.reply ? 200 : 204]: {
        description: 'Done',
        ...(call.reply && json(jsonSchema(call.reply, 'output'))),
      },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

const refusal = z.object({
  error: z.looseObject({
    code: z.union(
      Object.entries(errors).map(([code, [status, message]]) =>
        z.literal(code).describe(`${status}: ${message}`),
      ),
    ),
    message: z.string(),
    fields: z
      .record(
        z.string(),
        z.object({ code: z.string(), limit: z.number().optional() }),
      )
      .optional(),
  }),
});

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, call] of Object.entries<Call>(calls)) {
    const [method = '', path = ''] = name.split(' ');
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] =
      operation(method, path, call);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Aprumo API', version: '1' },
    servers: [{ url: '/api/v1' }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: {
          description: 'Refused',
          ...json(jsonSchema(refusal, 'output')),
        },
      },
    },
  };
}
