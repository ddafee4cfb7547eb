export const navigation = {
  appName: 'Aprumo',
  welcome: {
    tagline: 'Corte na régua, agenda em dia.',
    customer: 'Sou cliente',
    customerHint: 'Encontre uma barbearia e agende em segundos',
    owner: 'Tenho uma barbearia',
    ownerHint: 'Agenda, equipe e finanças em um só lugar',
    invite: 'Tenho um convite',
  },
  tabs: {
    discover: 'Descobrir',
    appointments: 'Agendamentos',
    notices: 'Avisos',
    account: 'Conta',
    home: 'Início',
    agenda: 'Agenda',
    team: 'Equipe',
    finance: 'Finanças',
    more: 'Mais',
    history: 'Histórico',
    commissions: 'Comissões',
  },
  guest: {
    title: 'Entre na sua conta',
    message: 'Seus agendamentos e avisos ficam guardados nela.',
  },
} as const;
