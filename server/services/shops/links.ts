import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { shops, type Shop } from '../../models/shops';
import { Refusal } from '../../refusal';

export function bookingLink({ config }: Context, { slug }: Shop): string {
  if (!slug) throw new Refusal('not_found');
  return `${config.publicUrl}/b/${slug}`;
}

/** None or one. A link may be typed in capitals, or pasted with its sentence's full stop. */
export async function shopsBySlug(
  { db }: Context,
  typed: string,
): Promise<Shop[]> {
  const slug = typed.toLowerCase().replace(/[^a-z0-9-]/g, '');
  return db
    .select()
    .from(shops)
    .where(and(eq(shops.slug, slug), eq(shops.published, true)));
}
