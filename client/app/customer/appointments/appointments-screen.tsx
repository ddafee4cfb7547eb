export const AppointmentsScreen = (): null => null;
