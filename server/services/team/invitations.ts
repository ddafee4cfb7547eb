import type { Invitation } from '@aprumo/domain/api/invites';
import { inviteStateAt } from '@aprumo/domain/team';
import { parseInviteCode } from '@aprumo/domain/typed/invite-code';
import { eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { barbers } from '../../models/barbers';
import { invites } from '../../models/invites';
import { shops } from '../../models/shops';
import { Refusal } from '../../refusal';
import { refund, spend, type RateLimit } from '../auth/rate-limits';
import { photoOf } from '../photos/urls';

const misses = { hours: 1, refusal: 'too_many_invite_tries' } as const;
const BY_ADDRESS = { ...misses, name: 'invite-address', points: 60 };
const BY_ACCOUNT = { ...misses, name: 'invite-account', points: 10 };

export async function readInvitation(
  { db, now }: Context,
  typed: string,
): Promise<Invitation> {
  const code = parseInviteCode(typed);
  if (!code.ok) throw new Refusal('invite_unknown');
  const [row] = await db
    .select({ invite: invites, shop: shops })
    .from(invites)
    .innerJoin(barbers, eq(barbers.id, invites.barberId))
    .innerJoin(shops, eq(shops.id, barbers.shopId))
    .where(eq(invites.code, code.value));
  if (!row) throw new Refusal('invite_unknown');

  const { invite, shop } = row;
  return {
    code: invite.code,
    state: shop.closedAt ? 'revoked' : inviteStateAt(invite, now),
    shop: {
      id: shop.id,
      name: shop.name,
      address: shop.address,
      cover: photoOf(shop.coverFileId),
    },
  };
}

/**
 * Looks a code up for whoever sent it. Each try is counted before it is judged,
 * so parallel guesses gain nothing, and a real code gets its count back.
 */
export async function tryInviteCode(
  ctx: Context | UserContext,
  code: string,
  address: string,
): Promise<Invitation> {
  const counts: [RateLimit, string][] = [];
  if (ctx.config.limitByAddress) counts.push([BY_ADDRESS, address]);
  if ('user' in ctx) counts.push([BY_ACCOUNT, ctx.user.id]);

  for (const [limit, key] of counts) await spend(ctx, limit, key);
  const invitation = await readInvitation(ctx, code);
  for (const [limit, key] of counts) await refund(ctx, limit, key);
  return invitation;
}
