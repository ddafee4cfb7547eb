import type { CalendarKind } from '@aprumo/domain/periods';

export const periods = {
  label: 'Período',
  kinds: {
    day: 'Hoje',
    week: 'Semana',
    fortnight: 'Quinzena',
    month: 'Mês',
    year: 'Ano',
  } satisfies Record<CalendarKind, string>,
  otherDay: 'Dia',
  previous: 'Período anterior',
  next: 'Próximo período',
  choose: 'Escolher período',
  from: 'De',
  to: 'Até',
  apply: 'Aplicar',
} as const;
