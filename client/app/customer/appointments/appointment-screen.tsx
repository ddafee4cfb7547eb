export const AppointmentScreen = (): null => null;
