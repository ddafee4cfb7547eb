export const BarberHistoryScreen = (): null => null;
