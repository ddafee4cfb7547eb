import type { expenseErrors } from '@aprumo/domain/api/expenses';
import { methodNames } from '@aprumo/domain/format/payment';

export const finance = {
  title: 'Finanças',
  balance: 'Saldo',
  revenue: 'Receitas',
  expenses: 'Despesas',
  result: 'Resultado',
  profit: 'Lucro do período',
  loss: 'Prejuízo do período',
  owed: 'Comissões a pagar',
  owedEarlier: 'Há mais, de antes do período',
  before: 'Antes: {{amount}}',
  beforeIn: 'Antes ({{period}}): {{amount}}',
  span: '{{from}} a {{to}}',
  unrated: 'Sem percentual não há comissão, e o resultado fica maior do que é.',
  open: {
    title_one: '1 atendimento ficou em aberto',
    title_other: '{{count}} atendimentos ficaram em aberto',
    message: 'Enquanto isso, {{amount}} ficam fora das receitas.',
    action: 'Resolver',
  },
  workings: {
    sameAsBalance:
      'É o que sobra para a barbearia. Neste período, é igual ao saldo.',
    versusBalance:
      'O saldo ({{balance}}) é diferente porque desconta o que você pagou à equipe nestes dias ({{paid}}, com vales), e não as comissões destes atendimentos.',
    commissionHint: 'Do período, pagas ou não',
    costs: 'Outras despesas',
    costsHint: 'Sem comissões e vales',
  },
  till: {
    title: 'Por forma de pagamento',
    hint: 'Entradas menos saídas, para conferir o caixa.',
    in: 'Entrou {{amount}}',
    out: 'Saiu {{amount}}',
    none: 'Sem movimento',
  },
  methods: { ...methodNames, none: 'Não informada' },
  ledger: {
    title: 'Extrato',
    all: 'Tudo',
    open: 'Em aberto',
    openTotal: 'Fora das receitas',
    clearFilter: 'Remover filtro: {{filter}}',
    empty: 'Nenhum lançamento',
    emptyMessage:
      'Atendimentos concluídos e despesas do período aparecem aqui.',
    allClosed: 'Tudo em dia',
    allClosedMessage: 'Nenhum atendimento deste período ficou em aberto.',
    payout: 'Comissão',
    advance: 'Vale',
    monthly: 'Mensal',
  },
  export: {
    title: 'Exportar',
    file: 'Planilha (CSV para Excel)',
    ledger: 'Extrato',
    commissions: 'Comissões por barbeiro',
    'commission-visits': 'Comissões por atendimento',
    hints: {
      ledger: 'Cada receita e cada despesa',
      commissions: 'Comissão, descontos, pago e a pagar',
      'commission-visits': 'Preço, percentual e comissão de cada um',
    },
    submit: 'Exportar planilha',
  },
} as const;

export const expenses = {
  tabs: { list: 'Todas', categories: 'Categorias', monthly: 'Mensais' },
  total: 'Total do período',
  add: 'Nova despesa',
  edit: 'Editar despesa',
  save: 'Salvar despesa',
  saved: 'Despesa salva em {{date}}',
  amount: 'Valor',
  date: 'Data',
  category: 'Categoria',
  chooseCategory: 'Escolha uma categoria.',
  otherCategory: 'Outra',
  categoryName: 'Nome da categoria',
  note: 'Observação',
  empty: 'Nenhuma despesa',
  emptyMessage: 'Anote aluguel, produtos e contas para saber quanto sobra.',
  barberPay: {
    message:
      'É para um barbeiro da equipe? Lance em Comissões: aqui o valor não é abatido do que ele tem a receber.',
    action: 'Ir para Comissões',
  },
  delete: {
    action: 'Excluir despesa',
    title: 'Excluir esta despesa?',
    message: '{{category}}, de {{amount}}, sai do extrato e do saldo.',
    done: 'Despesa excluída',
  },
  monthly: {
    switch: 'Repetir todo mês',
    offer: 'Para aluguel e contas fixas',
    next_zero: 'Próximo lançamento em {{date}}',
    next_one: 'Lança agora mais 1 mês que já passou. Depois, em {{date}}.',
    next_other:
      'Lança agora mais {{count}} meses que já passaram. Depois, em {{date}}.',
    nextOn: 'Próxima em {{date}}',
    everyMonth: 'Todo dia {{day}}',
    onlyThis: 'Despesa mensal. O que você mudar aqui vale só para este mês.',
    editUpcoming: 'Mudar os próximos',
    total: 'Total por mês',
    edit: 'Despesa mensal',
    fromNext: 'Vale a partir do próximo lançamento',
    day: 'Dia do mês',
    dayHint: 'Em mês mais curto, cai no último dia.',
    empty: 'Nenhuma despesa mensal',
    emptyMessage:
      'Ligue "Repetir todo mês" em uma nova despesa e ela é lançada sozinha.',
    stop: 'Parar de repetir',
    stopTitle: 'Parar de repetir {{category}}?',
    stopMessage: 'O que já foi lançado continua no extrato.',
    stopped: 'A despesa não se repete mais',
  },
  errors: {
    expense_linked:
      'Esta despesa só muda pelo pagamento ou pelo vale que a criou.',
    repeat_too_old: 'Uma despesa mensal pode começar no máximo 366 dias atrás.',
    too_many_repeats: 'O limite é de 50 despesas mensais.',
  } satisfies Record<keyof typeof expenseErrors, string>,
} as const;
