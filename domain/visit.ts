import { sumOf } from './money/sum';

export const visitStatuses = [
  'booked',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type VisitStatus = (typeof visitStatuses)[number];

export const visitSources = ['app', 'link', 'manual'] as const;
export type VisitSource = (typeof visitSources)[number];

export const paymentMethods = ['pix', 'cash', 'debit', 'credit'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const cancellers = ['customer', 'shop'] as const;

export const eventKinds = [
  'booked',
  'moved',
  'reassigned',
  'cancelled',
  'completed',
  'no_show',
  'reverted',
] as const;

export const roles = ['customer', 'owner', 'barber'] as const;
export type Role = (typeof roles)[number];

/** The name on the visits of a person who had their data deleted. */
export const DELETED_CUSTOMER = 'Cliente excluído';
/** The name on the visits of an account that has not given one. */
export const UNNAMED_CUSTOMER = 'Cliente';

/** A service as it was when the visit took it. */
export interface VisitService {
  serviceId: string;
  name: string;
  priceCents: number;
  durationMin: number;
}

export function totals(
  services: Pick<VisitService, 'priceCents' | 'durationMin'>[],
): { priceCents: number; durationMin: number } {
  return {
    priceCents: sumOf(services, 'priceCents'),
    durationMin: sumOf(services, 'durationMin'),
  };
}
