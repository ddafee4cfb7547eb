export const link = {
  title: 'Link de agendamento',
  heading: 'Sua agenda em um link',
  hint: 'O cliente toca, escolhe o horário e pronto. Funciona até para quem não tem o app.',
  yours: 'Seu link',
  copied: 'Link copiado',
  message: '{{shop}}: agende seu horário em {{url}}',
  where: 'Onde usar',
  tips: {
    whatsApp: {
      title: 'WhatsApp',
      subtitle: 'Responda ao “tem horário?” com o link.',
    },
    instagram: {
      title: 'Instagram',
      subtitle: 'Coloque na bio e nos stories.',
    },
    google: { title: 'Google', subtitle: 'Adicione ao perfil da sua empresa.' },
  },
  appOnly: {
    title: 'Agendamento somente pelo app',
    message:
      'Esta barbearia não recebe agendamentos por este link no momento, mas continua atendendo pelo app Aprumo.',
  },
  unknown: {
    title: 'Link não encontrado',
    message: 'Confira o endereço ou peça um novo link à barbearia.',
    discover: 'Buscar barbearias',
  },
} as const;
