import type { Me, Workplace } from '@aprumo/domain/api/auth';
import type { Day, WallMinute } from '@aprumo/domain/days';
import { createContext, use } from 'react';
import type { Portal } from '../services/session';
import { useNow, useShopClock } from './use-now';

/** What an account is in the shop whose portal is open. */
export interface Post {
  role: 'owner' | 'barber';
  shop: Workplace;
  /** Their own column. Null for an owner who does not cut. */
  barberId: string | null;
  /** False for a deactivated barber, who only reads their past. */
  active: boolean;
}

export function postOf(me: Me, role: Post['role']): Post | null {
  const { ownedShop: shop, membership } = me;
  if (role === 'barber') return membership && { role, ...membership };
  if (!shop?.published) return null;
  const cuts = membership?.active && membership.shop.id === shop.id;
  const barberId = cuts ? membership.barberId : null;
  return { role, shop, barberId, active: true };
}

export const PostContext = createContext<Post | null>(null);

export interface CurrentWorkplace extends Post {
  shopId: string;
  premium: boolean;
  now: WallMinute;
  today: Day;
}

/** For any screen of the owner's or the barber's portal. */
export function useWorkplace(): CurrentWorkplace {
  const post = use(PostContext);
  if (!post) throw new Error('This screen is outside the staff portals.');
  const { id, premiumUntil, tier, utcOffsetMin } = post.shop;
  const expired = useNow() >= new Date(premiumUntil ?? 0);
  return {
    ...post,
    ...useShopClock(utcOffsetMin),
    shopId: id,
    premium: tier === 'premium' && !expired,
  };
}

/** Where an account starts when it has not chosen: at work, if it has any. */
export function usualPortal(me: Me): Portal {
  if (postOf(me, 'owner')) return 'owner';
  return me.membership?.active ? 'barber' : 'customer';
}
