import type { PaymentMethod } from '../visit';

// The app's screens and the server's spreadsheets use the same words.

export const methodNames = {
  pix: 'Pix',
  cash: 'Dinheiro',
  debit: 'Débito',
  credit: 'Crédito',
} as const satisfies Record<PaymentMethod, string>;

export const lineStateNames = {
  unrated: 'Sem percentual',
  unpaid: 'Em aberto',
  paid: 'Pago',
  reverted: 'Estornado',
} as const;
