export const BarberCommissionsScreen = (): null => null;
