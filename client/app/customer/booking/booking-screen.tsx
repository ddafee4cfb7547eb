export const BookingScreen = (): null => null;
