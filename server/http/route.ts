import type {
  Api,
  CallName,
  Params,
  Read,
  Reply,
} from '@aprumo/domain/api/types';
import type { Context, StaffContext, UserContext } from '../context';

interface ContextByAccess {
  public: Context;
  user: UserContext;
  formerStaff: StaffContext;
  staff: StaffContext;
  owner: StaffContext;
}

type ContextFor<Name extends CallName> = ContextByAccess[Api[Name]['access']];

export interface Input<Name extends CallName> {
  params: Params<Name>;
  query: Read<Name, 'query'>;
  body: Api[Name] extends { upload: true } ? Buffer : Read<Name, 'body'>;
  /** The caller's network address, for rate limits. */
  address: string;
  /** The raw header, for a caller that is no user: a store. */
  authorization?: string;
}

type Answer<Name extends CallName> =
  Reply<Name> extends undefined
    ? Promise<void>
    : Reply<Name> | Promise<Reply<Name>>;

/**
 * A call's handler, given validated input and an authorised context. A write runs
 * in one transaction. Work that is slow, or must survive a rollback, goes in
 * `runBeforeTransaction`, which returns the transactional part.
 */
export type Route<Name extends CallName> =
  | ((ctx: ContextFor<Name>, input: Input<Name>) => Answer<Name>)
  | {
      runBeforeTransaction: (
        ctx: ContextFor<Name>,
        input: Input<Name>,
      ) => Promise<(ctx: ContextFor<Name>) => Answer<Name>>;
    };

export type Routes<Declared> = {
  [Name in keyof Declared & CallName]: Route<Name>;
};
