import type { Call } from '@aprumo/domain/api/call';
import { calls } from '@aprumo/domain/api/index';
import type { CallName, Params, Reply, Sent } from '@aprumo/domain/api/types';
import type { Context, UserContext } from '@aprumo/server/context';
import { found } from '@aprumo/server/database/rows';
import { authorise } from '@aprumo/server/http/access';
import { createHandler, type AnyRoute } from '@aprumo/server/http/dispatch';
import { parseInput, type AnyInput } from '@aprumo/server/http/input';
import { users } from '@aprumo/server/models/users';
import { routes } from '@aprumo/server/routes/index';
import type { SamplePerson } from './shops';

let phones = 0;
export const samplePhone = (): string =>
  `+551195550${String(++phones).padStart(4, '0')}`;

export async function addPerson(
  ctx: Context,
  person: SamplePerson,
): Promise<UserContext> {
  const phone = samplePhone();
  const { id, name } = found(
    await ctx.db
      .insert(users)
      .values({ ...person, phone, provedPhone: phone, createdAt: ctx.now })
      .returning(),
  );
  return { ...ctx, user: { id, name, tokenHash: '', signedInAt: ctx.now } };
}

/** Makes an API call inside the sample's one transaction, so that it obeys every rule. */
export async function act<Name extends CallName>(
  caller: UserContext,
  name: Name,
  params: Params<Name>,
  sent: {
    query?: Sent<Name, 'query'>;
    body?: Sent<Name, 'body'>;
    bytes?: Buffer;
  } = {},
): Promise<Reply<Name>> {
  const call: Call = calls[name];
  const route = routes[name] as unknown as AnyRoute;
  const input = {
    params,
    query: call.query && parseInput(call.query, sent.query ?? {}),
    body: call.body ? parseInput(call.body, sent.body) : sent.bytes,
    address: '',
  } as AnyInput;
  const ctx = await authorise(caller, call, {
    shopId: input.params.shopId,
    lock: true,
  });
  const handler = await createHandler(ctx, route, input);
  return handler(ctx) as Promise<Reply<Name>>;
}
