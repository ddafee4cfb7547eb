export const BarberScreen = (): null => null;
