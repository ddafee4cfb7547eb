import type { commissionErrors } from '@aprumo/domain/api/commissions';
import type { payoutErrors } from '@aprumo/domain/api/payouts';
import { lineStateNames } from '@aprumo/domain/format/payment';

export const commissions = {
  title: 'Comissões',
  statement: 'Extrato de comissões',
  earned: 'Comissão do período',
  rounding: 'Arredondamento',
  paid: 'Já pago ou abatido',
  deducted: 'Vales e estornos',
  owed: { owner: 'A pagar', barber: 'A receber' },
  carried: 'Ainda a descontar de próximos pagamentos: {{amount}}.',
  inactive: 'Inativo',
  totalOwed: 'Total a pagar',
  rate: {
    title: 'Percentual de comissão',
    current: 'Percentual atual',
    unset: 'Nenhum',
    set: 'Definir percentual',
    field: 'Percentual',
    hint: 'Vale para os atendimentos concluídos daqui em diante.',
    backfill_one: 'Aplicar também a 1 atendimento já feito',
    backfill_other: 'Aplicar também a {{count}} atendimentos já feitos',
    saved: 'Percentual salvo',
  },
  base: '{{visits}}, somando {{amount}}',
  lineSum: '{{percent}} de {{amount}}',
  lineStates: lineStateNames,
  roundedOnce:
    'O total é arredondado uma só vez, e pode diferir em centavos da soma das linhas.',
  tabs: { visits: 'Atendimentos', payouts: 'Pagamentos' },
  noVisits: 'Nenhum atendimento',
  noVisitsMessage: 'Os atendimentos concluídos no período aparecem aqui.',
  noTeam: 'Ninguém na equipe',
  noTeamMessage: 'Convide um barbeiro e defina o percentual de comissão.',
  openTeam: 'Ir para a equipe',
  earlier: {
    message: 'Há comissão em aberto antes deste período, desde {{date}}.',
    action: 'Incluir no período',
  },
  unrated: {
    title_one: '1 atendimento sem percentual',
    title_other: '{{count}} atendimentos sem percentual',
    owner:
      'O que foi concluído antes de haver um percentual não rende comissão.',
    barber:
      'O que foi concluído antes de haver um percentual só rende comissão se a barbearia aplicar um.',
    action: 'Aplicar percentual',
    hint: 'Só o que está sem percentual no período ({{period}}). Não dá para trocar depois.',
  },
  deductions: {
    title: 'A descontar',
    hint: 'Sai do próximo pagamento.',
    advance: 'Vale',
    revert: 'Estorno',
    reverted: '{{name}}: conclusão desfeita depois de paga',
    partOf: 'de {{amount}}',
  },
  advance: {
    action: 'Vale',
    title: 'Novo vale',
    giveTo: 'Novo vale para {{name}}',
    hint: 'Entra nas despesas e é descontado do próximo pagamento.',
    save: 'Registrar vale',
    saved: 'Vale registrado',
    delete: 'Excluir vale de {{amount}}',
    deleteTitle: 'Excluir o vale de {{amount}}?',
    deleteMessage: 'Ele sai das despesas e deixa de ser descontado.',
    deleted: 'Vale excluído',
  },
  pix: {
    title: 'Minha chave Pix',
    offer: 'Cadastre para receber por Pix',
    field: 'Chave Pix',
    hint: 'CPF, CNPJ, celular, e-mail ou chave aleatória. Só você e o dono da barbearia veem.',
    types: {
      cpf: 'CPF',
      cnpj: 'CNPJ',
      email: 'E-mail',
      phone: 'Celular',
      evp: 'Chave aleatória',
    },
    saved: 'Chave Pix salva',
    remove: 'Remover chave',
    removed: 'Chave Pix removida',
    code: 'Pix copia e cola',
    codeHint: 'Cole no app do banco, confira o nome e volte para confirmar.',
    copy: 'Copiar código Pix',
    copied: 'Código Pix copiado',
    missing:
      'Quando {{name}} cadastrar a chave Pix no app, o código para pagar aparece aqui.',
  },
  errors: {
    advance_in_future: 'A data do vale não pode ser depois de hoje.',
    advance_absorbed:
      'Este vale já foi descontado em um pagamento. Desfaça o pagamento antes.',
  } satisfies Record<keyof typeof commissionErrors, string>,
} as const;

export const payouts = {
  pay: 'Pagar {{amount}}',
  payTo: '{{action}} a {{name}}',
  settle: 'Abater descontos',
  title: 'Pagar comissão',
  unpaid: 'Comissão em aberto',
  confirm: 'Marcar como pago',
  done: 'Pagamento registrado',
  changed: 'O valor mudou de {{before}} para {{now}}.',
  changedAfterPix: 'Se você já fez o Pix, acerte só a diferença.',
  history: 'Pagamentos e recibos',
  empty: 'Nenhum pagamento ainda',
  emptyMessage: 'Cada pagamento fica guardado aqui, com o recibo.',
  paidOn: 'Pago em {{date}}',
  undone: 'Desfeito',
  undoneOn: 'Pagamento desfeito em {{date}}. Este recibo não vale mais.',
  undo: {
    action: 'Desfazer pagamento',
    title: 'Desfazer este pagamento?',
    message:
      'Os atendimentos e os descontos voltam a ficar em aberto, e {{amount}} saem das despesas. O app não devolve dinheiro já transferido.',
    confirm: 'Desfazer',
    done: 'Pagamento desfeito',
    onlyLatest: 'Só o último pagamento de cada barbeiro pode ser desfeito.',
  },
  receipt: {
    title: 'Recibo',
    printedTitle: 'Recibo de comissão',
    printedUndone: 'Recibo de comissão (desfeito)',
    fileName: 'recibo-{{name}}-{{date}}.pdf',
    period: 'Período',
    date: 'Pago em',
    commission: 'Comissão',
    amount: 'Valor pago',
    declaration: {
      plain:
        'Recebi de {{shop}} a quantia de {{amount}}, referente à comissão de {{visits}} de {{period}}.',
      withDeductions:
        'Recebi de {{shop}} a quantia de {{amount}}, referente à comissão de {{visits}} de {{period}}, já descontados {{deducted}} de vales e estornos.',
    },
    columns: {
      date: 'Data',
      customer: 'Cliente',
      services: 'Serviços',
      description: 'Descrição',
      price: 'Preço',
      rate: '%',
      amount: 'Valor',
      total: 'Total',
    },
  },
  errors: {
    amount_changed: 'O valor mudou. Confira e confirme de novo.',
    payout_undone: 'Este pagamento já foi desfeito.',
    nothing_to_pay: 'Não há comissão em aberto neste período.',
    payout_not_latest:
      'Desfaça antes os pagamentos mais recentes deste barbeiro.',
  } satisfies Record<keyof typeof payoutErrors, string>,
} as const;
