export const notices = {
  title: 'Avisos',
  markAllRead: 'Marcar como lidos',
  unread: 'Não lido',
  receivedAt: '{{day}} · {{time}}',
  empty: {
    title: 'Nenhum aviso por enquanto',
    message: 'Lembretes e mudanças nos agendamentos aparecem aqui.',
  },
  permission: {
    message: 'As notificações estão desligadas neste celular.',
    unasked: 'Ligar notificações',
    denied: 'Abrir ajustes',
  },
  email: {
    message:
      'Com o app fechado, os novos agendamentos chegam na hora só por e-mail.',
    add: 'Adicionar e-mail',
  },
} as const;
