import type { accountErrors } from '@aprumo/domain/api/account';
import type { ownershipErrors } from '@aprumo/domain/api/ownership';

export const account = {
  title: 'Conta',
  profile: {
    edit: 'Editar perfil',
    phone: 'Telefone de contato',
    phoneHint: 'É o número que a barbearia vê. Não muda como você entra.',
  },
  roles: {
    title: 'Usar o Aprumo como',
    customer: 'Cliente',
    customerHint: 'Agende seus horários',
    owner: 'Dono',
    barber: 'Barbeiro',
    former: '{{shop}} (somente histórico)',
    resume: 'Continuar o cadastro',
    openShopHint: 'Cadastre de graça',
    inviteHint: 'Entre em uma equipe',
  },
  access: {
    title: 'Como você entra',
    sms: {
      label: 'Celular',
      add: 'Confirmar celular',
      change: 'Trocar celular',
      missing: 'Confirme para entrar por SMS',
      saved: 'Celular confirmado',
    },
    email: {
      label: 'E-mail',
      add: 'Adicionar e-mail',
      change: 'Trocar e-mail',
      missing: 'Adicione para receber avisos',
      saved: 'E-mail confirmado',
    },
    hint: 'Enviamos um código para confirmar. Depois, sua conta sai dos outros aparelhos.',
  },
  recheck: {
    title: 'Confirme que é você',
    message: 'Por segurança, esta ação pede um novo código de acesso.',
    sms: 'Receber código por SMS',
    email: 'Receber código por e-mail',
  },
  settings: 'Preferências e privacidade',
  notices: {
    title: 'Notificações',
    what: 'O que avisar',
    reminders: 'Lembretes',
    remindersHint: 'Na véspera e 2 horas antes do seu horário',
    agenda: 'Agenda da barbearia',
    agendaHint: 'Horários novos, remarcados e cancelados',
    how: 'Fora do app',
    howHint:
      'Com o app fechado, os avisos podem demorar a aparecer no celular. Por isso também enviamos mensagens.',
    email: 'E-mail',
    emailHint: 'Uma cópia de cada aviso para {{email}}',
    sms: 'SMS',
    smsHint: 'Só o urgente, quando não há e-mail',
    noEmail: 'Adicione um e-mail para receber cada aviso na hora.',
  },
  download: 'Baixar meus dados',
  downloadFile: 'aprumo-meus-dados.json',
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message: 'Os lembretes e os dados salvos neste aparelho serão apagados.',
    confirm: 'Sair',
  },
  deletion: {
    title: 'Excluir meus dados',
    heading: 'Isto não pode ser desfeito',
    signedOut: 'Sua conta é encerrada em todos os aparelhos.',
    visits: 'Seus próximos agendamentos são cancelados.',
    erased:
      'Nome, telefone, e-mail e observações são apagados na hora. No histórico das barbearias fica “Cliente excluído”.',
    barber:
      'Você sai da equipe. Os valores dos seus atendimentos ficam com a barbearia, sem o seu nome.',
    type: 'Digite {{word}} para confirmar',
    done: 'Seus dados foram excluídos',
    shopFirst: 'Antes de excluir seus dados, transfira ou encerre a barbearia.',
  },
  ownership: {
    title: 'Transferir ou encerrar',
    subscription:
      'A assinatura Premium é cobrada pela loja de aplicativos e só pode ser cancelada lá.',
    apple: 'Cancelar na App Store',
    google: 'Cancelar no Google Play',
  },
  transfer: {
    title: 'Transferir para um barbeiro',
    hint: 'Quem aceitar passa a ser o dono, com agenda, equipe e finanças.',
    nobody:
      'Não há outro barbeiro ativo. Convide alguém na aba Equipe para poder transferir.',
    ask: 'Transferir para {{name}}?',
    askMessage:
      'Assim que o pedido for aceito, você deixa de administrar a barbearia.',
    confirm: 'Enviar pedido',
    waiting: 'Aguardando {{name}}',
    waitingMessage:
      'O pedido está na aba Conta do barbeiro e vale até {{day}}.',
    withdraw: 'Cancelar pedido',
    offer: 'Quer assumir a barbearia?',
    offerMessage:
      'Você passa a administrar {{shop}}, com agenda, equipe e finanças. Responda até {{day}}.',
    accept: 'Aceitar',
    decline: 'Recusar',
    accepted: 'Agora a barbearia é sua',
  },
  closing: {
    title: 'Encerrar a barbearia',
    hint: 'Ela sai da busca, a equipe é desativada e você perde o acesso à agenda e às finanças.',
    action: 'Encerrar barbearia',
    ask: 'Encerrar {{shop}}?',
    visits_zero: 'Não há agendamentos futuros. Isto não pode ser desfeito.',
    visits_one:
      '{{count}} agendamento será cancelado. Quem agendou pelo Aprumo recebe um aviso. Isto não pode ser desfeito.',
    visits_other:
      '{{count}} agendamentos serão cancelados. Quem agendou pelo Aprumo recebe um aviso. Isto não pode ser desfeito.',
    confirm: 'Encerrar de vez',
    done: 'Barbearia encerrada',
  },
  more: {
    services: 'Serviços',
    servicesHint: 'Preços, duração e fotos',
    profile: 'Perfil da barbearia',
    profileHint: 'Fotos, endereço e horários',
    clients: 'Clientes',
    clientsHint: 'Contatos e histórico',
    link: 'Link de agendamento',
    linkHint: 'Para WhatsApp e Instagram',
    plan: 'Plano',
    free: 'Grátis',
    premium: 'Premium',
    accountHint: 'Conta, notificações e perfis',
  },
  errors: {
    sign_in_not_recent:
      'Por segurança, confirme que é você com um novo código.',
    identifier_taken: 'Este celular ou e-mail já é usado em outra conta.',
    shop_still_open: 'Antes, transfira ou encerre a barbearia.',
    transfer_needs_barber: 'Escolha outro barbeiro ativo da equipe.',
  } satisfies Record<
    keyof (typeof accountErrors & typeof ownershipErrors),
    string
  >,
} as const;
