import type { appointmentErrors } from '@aprumo/domain/api/appointments';
import type { waitingListErrors } from '@aprumo/domain/api/waiting-list';
import type { DayPart, NoRoom } from '@aprumo/domain/booking-choice';

type Code = keyof typeof appointmentErrors | keyof typeof waitingListErrors;

export const booking = {
  title: 'Agendar horário',
  dayAndTime: '{{day}} · {{time}}',
  zone: 'No horário de {{name}}',
  withZone: '{{text}} (horário de {{name}})',
  none: {
    title: 'Agenda fechada por enquanto',
    message:
      'Esta barbearia ainda não tem horários pelo app. Ligue ou chame no WhatsApp.',
  },
  services: {
    title: 'Serviços',
    hint: 'Escolha até {{limit}} para a mesma visita.',
    seeAll: 'Ver os {{count}} serviços',
    change: 'Adicionar ou trocar',
    gone: 'A barbearia não oferece mais: {{names}}.',
    oneGone: 'Um serviço escolhido não é mais oferecido.',
    nobody: 'Nenhum barbeiro faz todos estes serviços na mesma visita.',
  },
  barber: {
    title: 'Barbeiro',
    any: 'Qualquer barbeiro',
    gone: '{{name}} não atende mais aqui. Mostramos os horários de toda a equipe.',
    unable:
      '{{name}} não faz tudo o que você escolheu. Mostramos os horários de quem faz.',
    chosen: 'O barbeiro escolhido',
    none: 'A barbearia está sem barbeiros no momento.',
  },
  when: {
    title: 'Dia e horário',
    days: 'Dias',
    needsService: 'Escolha um serviço para ver os horários livres.',
    parts: {
      morning: 'Manhã',
      afternoon: 'Tarde',
      evening: 'Noite',
    } satisfies Record<DayPart, string>,
    tile: {
      full: 'lotado',
      closed: 'fechado',
      over: 'encerrado',
      off: 'folga',
    } satisfies Record<NoRoom, string>,
    noRoom: {
      full: 'Este dia está lotado',
      closed: 'A barbearia não abre neste dia',
      over: 'Não há mais horários hoje',
      off: 'Sem atendimento neste dia',
    } satisfies Record<NoRoom, string>,
    nextFree: 'Próxima vaga: {{day}}',
    noneFree: 'Não há horário livre nos próximos {{days}} dias.',
    tryAnyBarber: 'Ver com qualquer barbeiro',
    no_longer_fits:
      'Com essa mudança, {{time}} não está livre. Escolha outro horário.',
  },
  waiting: {
    join: 'Avise-me se abrir vaga',
    signIn: 'Entre para receber o aviso',
    joined: 'Você está na lista de espera',
    promise:
      'Avisamos se abrir uma vaga. Ela fica com quem confirmar primeiro.',
    leave: 'Sair da lista',
    left: 'Você saiu da lista de espera',
  },
  details: {
    title: 'Detalhes',
    forGuest: 'É para outra pessoa',
    guestName: 'Nome de quem será atendido',
    note: 'Observação',
    noteExample: 'Ex.: máquina 2 nas laterais',
  },
  summary: {
    title: 'Resumo',
    total: 'Total',
    payAtShop: 'Você paga na barbearia.',
  },
  confirm: {
    signIn: 'Entre para confirmar',
    needsService: 'Escolha um serviço',
    needsTime: 'Escolha um horário',
    seeTimes: 'Ver horários',
    mayBeSaved: 'Tentar de novo não duplica o agendamento.',
  },
  deadline: {
    until: 'Cancele ou remarque até {{day}}, às {{time}}.',
    passed: 'Faltam menos de 2h: só a barbearia pode cancelar.',
  },
  reschedule: {
    title: 'Remarcar horário',
    kept: 'Continua seu até você confirmar outro.',
    notAllowed: 'Não dá mais para remarcar',
    done: 'Remarcado para {{day}}, às {{time}}',
  },
  confirmation: {
    title: 'Confirmação',
    heading: 'Horário confirmado!',
    done: 'Adicionar às minhas visitas',
  },
  errors: {
    slot_taken: 'Este horário acabou de ser reservado',
    revert_overlaps: 'O barbeiro já tem outro agendamento neste horário.',
    slot_unavailable: 'A barbearia não atende mais neste horário.',
    too_soon: 'Escolha um horário com pelo menos 30 minutos de antecedência.',
    too_far: 'Só é possível agendar até 30 dias à frente.',
    in_the_past: 'Escolha hoje ou um dia à frente.',
    outside_hours: 'Este horário fica fora do expediente.',
    barber_unavailable:
      'Este barbeiro não está disponível para estes serviços.',
    service_archived: 'A barbearia não oferece mais este serviço.',
    visit_too_long: 'Uma visita dura no máximo 8 horas. Tire um serviço.',
    too_many_visit_services: 'Uma visita tem até 4 serviços, sem repetir.',
    customer_overlap:
      'Já existe um agendamento para a mesma pessoa neste horário.',
    too_many_visits:
      'Você já tem 10 agendamentos nesta barbearia, que é o limite.',
    status_not_allowed: 'Este agendamento já foi cancelado ou encerrado.',
    cancel_deadline_passed:
      'Faltam menos de 2 horas. Agora só a barbearia pode cancelar.',
    not_started: 'Este atendimento ainda não começou.',
    revert_window_passed:
      'Só é possível desfazer até 24 horas depois de concluir.',
    day_has_room: 'Acabou de abrir um horário neste dia.',
    day_closed: 'Não pode mais abrir vaga neste dia.',
    too_many_waiting: 'Você já está em 10 listas de espera, que é o limite.',
  } satisfies Record<Code, string>,
} as const;
