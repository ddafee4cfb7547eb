import { methodNames } from '@aprumo/domain/format/payment';
import type { Absence } from '@aprumo/domain/schedule/workday';
import type { VisitSource, VisitStatus } from '@aprumo/domain/visit';

export const visit = {
  status: {
    booked: 'Agendado',
    completed: 'Concluído',
    no_show: 'Faltou',
    cancelled: 'Cancelado',
  } satisfies Record<VisitStatus, string>,
  payment: methodNames,
  source: {
    app: 'Agendado pelo app',
    link: 'Agendado pelo link',
    manual: 'Agendado na barbearia',
  } satisfies Record<VisitSource, string>,
  flag: {
    inactive: 'O barbeiro foi desativado',
    closure: 'A barbearia estará fechada',
    time_off: 'O barbeiro estará de folga',
    outside_hours: 'Ficou fora do expediente',
  } satisfies Record<Absence, string>,
  flagged: 'Remanejar',
  overdue: 'Em aberto',
} as const;
