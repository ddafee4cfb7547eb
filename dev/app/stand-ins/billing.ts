import type { BillingService, Receipt } from '@aprumo/client/services/billing';
import { premiumProducts } from '@aprumo/domain/premium-products';

const PRICES = { month: 'R$ 49,90', year: 'R$ 499,00' };

/** A store that charges nothing, whose receipts only the dev server accepts. */
export function fixedBilling(state: 'active' | 'lapsed'): BillingService {
  let receipts: Receipt[] = [];
  let unfinished: Receipt[] = [];

  return {
    async getPlans() {
      return premiumProducts.map((product) => ({
        ...product,
        price: PRICES[product.period],
      }));
    },

    async purchase(_plan, accountToken) {
      const receipt: Receipt = {
        store: 'google',
        token: `dev:${state}:${accountToken}`,
      };
      receipts = unfinished = [receipt];
      return { state: 'purchased', receipt };
    },

    async restore() {
      return receipts;
    },

    // A finished receipt is left out, or it would revive a plan that was
    // lapsed on purpose.
    async status() {
      return { receipts: unfinished, pending: false };
    },

    async finish() {
      unfinished = [];
    },

    async manage() {
      alert('No celular, isto abre as assinaturas da loja de aplicativos.');
    },
  };
}
