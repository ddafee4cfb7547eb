import { randomInt } from 'node:crypto';
import type { Reply } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import { isEmail } from '@aprumo/domain/typed/identifier';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { describeError } from '../../log';
import { codes } from '../../models/sessions';
import { Refusal } from '../../refusal';
import { keyedHash } from './hashes';
import { refund, spend, spendByAddress, type RateLimit } from './rate-limits';

const SENT: RateLimit = {
  name: 'codes',
  points: limits.codesPerHour,
  hours: 1,
  refusal: 'too_many_codes',
};
const WRONG: RateLimit = {
  name: 'wrong-codes',
  points: limits.wrongCodesPerDay,
  hours: 24,
  refusal: 'too_many_wrong_codes',
};
// Generous, since carriers put many people behind one address.
const SENT_BY_ADDRESS: RateLimit = {
  name: 'address-codes',
  points: 300,
  hours: 1,
};
const TRIED_BY_ADDRESS: RateLimit = {
  name: 'address-tries',
  points: 1000,
  hours: 1,
};

export interface CodeRequest {
  identifier: string;
  /** A code serves only the purpose that it was sent for. */
  purpose: 'sign-in' | `prove:${string}`;
  address: string;
}

async function deliver(
  { adapters, config }: Context,
  to: string,
  code: string,
): Promise<void> {
  if (isEmail(to)) {
    await adapters.mailer.send({
      to,
      subject: `${code} é o seu código do Aprumo`,
      text: `Seu código do Aprumo é ${code}.\n\nEle vale por ${limits.codeLifeMin} minutos. Não o passe a ninguém.\nSe você não pediu este código, ignore esta mensagem.`,
    });
    return;
  }
  // SMS has no accents, and its last line lets the phone fill the code in.
  const host = new URL(config.publicUrl).hostname;
  await adapters.sms?.send({
    to,
    text: `Aprumo: use o codigo ${code}. Vale por ${limits.codeLifeMin} minutos. Nao compartilhe.\n\n@${host} #${code}`,
  });
}

/** Sent at once rather than queued, so that no table holds a readable code. */
export async function sendCode(
  ctx: Context,
  { identifier, purpose, address }: CodeRequest,
): Promise<Reply<'POST /auth/codes'>> {
  const channel = isEmail(identifier) ? 'email' : 'sms';
  if (channel === 'sms' && !ctx.adapters.sms)
    throw new Refusal('sms_unavailable');
  await spendByAddress(ctx, SENT_BY_ADDRESS, address);
  await spend(ctx, SENT, identifier);

  const code = String(randomInt(10 ** limits.codeDigits)).padStart(
    limits.codeDigits,
    '0',
  );
  const key = keyedHash(ctx, purpose, identifier);
  const fresh = {
    codeHash: keyedHash(ctx, key, code),
    tries: 0,
    expiresAt: addMinutes(ctx.now, limits.codeLifeMin),
  };
  await ctx.db
    .insert(codes)
    .values({ key, ...fresh })
    .onConflictDoUpdate({ target: codes.key, set: fresh });

  try {
    await deliver(ctx, identifier, code);
  } catch (error) {
    ctx.log.error({ channel, error: describeError(error) }, 'code not sent');
    await refund(ctx, SENT, identifier);
    throw new Refusal('code_not_sent');
  }
  return { sentTo: identifier, channel };
}

/** Uses a code up, or refuses. Call it outside a transaction: a wrong try must count. */
export async function redeemCode(
  ctx: Context,
  { identifier, purpose, address, code }: CodeRequest & { code: string },
): Promise<void> {
  await spendByAddress(ctx, TRIED_BY_ADDRESS, address);
  const key = keyedHash(ctx, purpose, identifier);

  // Each try is counted before it is judged, so parallel guesses gain nothing.
  const tried = await ctx.db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(
      and(
        eq(codes.key, key),
        lt(codes.tries, limits.codeTries),
        gt(codes.expiresAt, ctx.now),
      ),
    );
  if (tried.rowCount === 0) throw new Refusal('code_expired');
  await spend(ctx, WRONG, identifier);

  const used = await ctx.db
    .delete(codes)
    .where(
      and(eq(codes.key, key), eq(codes.codeHash, keyedHash(ctx, key, code))),
    );
  if (used.rowCount === 0) throw new Refusal('code_wrong');
  await refund(ctx, WRONG, identifier);
}
