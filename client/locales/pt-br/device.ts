export const device = {
  notificationChannel: 'Agendamentos e lembretes',
  chooseDate: 'Escolher data',
} as const;
