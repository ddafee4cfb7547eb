export const device = {
  notificationChannel: 'Agendamentos e lembretes',
  chooseDate: 'Escolher data',
  chooseTime: 'Escolher no relógio',
  openSettings: 'Abrir ajustes',
  location: {
    denied: 'Sem a sua permissão, não dá para usar a localização.',
    blocked:
      'A localização está bloqueada para o Aprumo nos ajustes do celular.',
    off: 'A localização do celular está desligada.',
    slow: 'Não conseguimos encontrar você a tempo. Tente novamente.',
  },
} as const;
