export const AgendaScreen = (): null => null;
