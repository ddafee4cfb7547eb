export const BookingLinkScreen = (): null => null;
