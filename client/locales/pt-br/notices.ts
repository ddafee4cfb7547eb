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
    message: 'As notificações estão desativadas neste celular.',
    unasked: 'Ativar notificações',
    denied: 'Abrir ajustes',
  },
} as const;
