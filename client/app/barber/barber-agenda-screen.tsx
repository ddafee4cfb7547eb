export const BarberAgendaScreen = (): null => null;
