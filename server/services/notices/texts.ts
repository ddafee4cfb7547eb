import type { NoticeKind } from '@aprumo/domain/notices';

/** The pieces that a notice's text is made of, ready to read. */
export interface Phrases {
  toCustomer: boolean;
  shop: string;
  barber: string;
  customer: string;
  /** `Corte e Barba`, or `Corte para Davi` */
  services: string;
  /** `amanhã, 2 de março` */
  day: string;
  /** `amanhã, 2 de março, às 15:00` */
  when: string;
  previously: string;
  amount: string;
}

export interface NoticeText {
  title: string;
  body: string;
}

/** One text serves the inbox, the phone, e-mail and SMS, so the time comes early. */
export const texts: Record<NoticeKind, (phrases: Phrases) => NoticeText> = {
  visit_booked: ({ customer, when, services, barber }) => ({
    title: 'Novo agendamento',
    body: `${customer}: ${when}. ${services} com ${barber}.`,
  }),
  visit_moved: (p) => ({
    title: p.toCustomer ? 'Seu horário mudou' : 'Agendamento remarcado',
    body: p.toCustomer
      ? `Agora é ${p.when}, em ${p.shop}, com ${p.barber}. Antes: ${p.previously}.`
      : `${p.customer}: agora é ${p.when}, com ${p.barber}. Antes: ${p.previously}.`,
  }),
  visit_reassigned: ({ toCustomer, barber, customer, when, shop }) => ({
    title: 'Troca de barbeiro',
    body: toCustomer
      ? `${barber} vai atender você ${when}, em ${shop}. O horário não mudou.`
      : `${barber} vai atender ${customer} ${when}.`,
  }),
  visit_assigned: ({ customer, when, services }) => ({
    title: 'Um agendamento passou para você',
    body: `${customer}: ${when}. ${services}.`,
  }),
  visit_unassigned: ({ customer, previously, barber }) => ({
    title: 'Um agendamento saiu da sua agenda',
    body: `${customer}: ${previously}. Passou para ${barber}.`,
  }),
  visit_cancelled: (p) => ({
    title: p.toCustomer
      ? 'A barbearia cancelou seu horário'
      : 'Agendamento cancelado',
    body: p.toCustomer
      ? `Era ${p.when}, em ${p.shop}.`
      : `${p.customer}: ${p.when}. ${p.services} com ${p.barber}.`,
  }),
  transfer_offered: ({ shop }) => ({
    title: 'Quer assumir a barbearia?',
    body: `Você recebeu um pedido para assumir ${shop}. Responda na aba Conta.`,
  }),
  transfer_accepted: ({ barber, shop }) => ({
    title: 'Barbearia transferida',
    body: `${barber} assumiu ${shop}. Se você assina o Premium, cancele na loja de aplicativos.`,
  }),
  barber_joined: ({ barber }) => ({
    title: 'Convite aceito',
    body: `${barber} entrou para a equipe e já pode receber agendamentos.`,
  }),
  barber_left: ({ barber }) => ({
    title: 'Um barbeiro saiu da equipe',
    body: `${barber} saiu da equipe. Veja se há agendamentos para remanejar.`,
  }),
  barber_away: ({ barber, day }) => ({
    title: 'Agendamentos para remanejar',
    body: `${barber} bloqueou um período com clientes agendados. Começa ${day}.`,
  }),
  barber_deactivated: ({ shop }) => ({
    title: 'Sua agenda foi desativada',
    body: `Você não recebe mais agendamentos em ${shop}. Seu histórico continua no app.`,
  }),
  barber_reactivated: ({ shop }) => ({
    title: 'Sua agenda foi reativada',
    body: `Os clientes já podem agendar com você em ${shop}.`,
  }),
  reminder: ({ when, shop, services, barber }) => ({
    title: 'Lembrete do seu horário',
    body: `${services} ${when}, em ${shop}, com ${barber}.`,
  }),
  payout_made: ({ amount, shop }) => ({
    title: 'Comissão paga',
    body: `Pagamento de ${amount} registrado por ${shop}. Confira o recibo.`,
  }),
  payout_undone: ({ amount, shop }) => ({
    title: 'Pagamento desfeito',
    body: `O pagamento de ${amount} foi desfeito por ${shop}. A comissão voltou a ficar em aberto.`,
  }),
  time_opened: ({ when, shop }) => ({
    title: 'Abriu uma vaga',
    body: `Para ${when}, em ${shop}. Fica com quem confirmar primeiro.`,
  }),
};
