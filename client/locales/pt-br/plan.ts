import type { billingErrors } from '@aprumo/domain/api/billing';

export const plan = {
  title: 'Plano',
  free: 'Plano Grátis',
  freeHint: 'Agendamentos ilimitados',
  current: 'Atual',
  premium: 'Plano Premium',
  renews: 'Renova em {{day}}',
  ends: 'Vale até {{day}}',
  offer: 'Assine o Premium',
  period: { month: 'Mensal', year: 'Anual' },
  price: { month: '{{price}} por mês', year: '{{price}} por ano' },
  renewal: {
    month: '{{price}} por mês, com renovação automática.',
    year: '{{price}} por ano, com renovação automática.',
  },
  terms:
    'A cobrança é feita na sua conta da loja de aplicativos e se repete a cada período, a menos que você cancele lá até 24 horas antes da renovação. Sem o Premium, a agenda continua grátis e seus dados ficam guardados.',
  notOnSale: 'O Premium ainda não está à venda na loja deste aparelho.',
  pricesFailed: 'Não conseguimos buscar os preços na loja de aplicativos.',
  billing: 'Cobrança',
  paidThrough: 'Loja',
  store: { apple: 'App Store', google: 'Google Play' },
  otherStore:
    'Esta assinatura foi feita na {{store}}. Altere ou cancele por lá, com a conta que assinou.',
  cancel: 'Cancelar assinatura',
  cancelHint:
    'O cancelamento é feito na loja de aplicativos. O Premium vale até o fim do período já pago.',
  restore: 'Restaurar compra',
  nothingToRestore: 'Nenhuma assinatura ativa nesta conta da loja.',
  activated: 'Premium ativado',
  pending: {
    title: 'Pagamento pendente',
    message: 'O Premium é liberado assim que a loja confirmar o pagamento.',
  },
  ending: {
    title: 'Assinatura cancelada',
    message: 'Não haverá nova cobrança. Seus dados continuam guardados.',
    action: 'Reativar assinatura',
  },
  grace: {
    title: 'Pagamento em atraso',
    message:
      'A loja não conseguiu cobrar a renovação. Atualize o pagamento para manter o Premium.',
    action: 'Atualizar pagamento',
  },
  on_hold: {
    title: 'Premium suspenso',
    message:
      'A loja não conseguiu cobrar a renovação. Atualize o pagamento e tudo volta como estava.',
    action: 'Atualizar pagamento',
  },
  lapsed: {
    title: 'Seu Premium terminou',
    message:
      'Seus dados estão guardados. Assine de novo e tudo volta como estava.',
  },
  errors: {
    not_genuine: 'A loja de aplicativos não confirmou esta compra.',
    receipt_of_other_shop:
      'A assinatura desta conta da loja é de outra barbearia.',
    store_not_set_up: 'O Premium ainda não está à venda nesta loja.',
    store_unreachable:
      'A loja de aplicativos não respondeu. Tente novamente em instantes.',
  } satisfies Record<keyof typeof billingErrors, string>,
} as const;
