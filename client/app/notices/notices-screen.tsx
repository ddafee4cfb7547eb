export const NoticesScreen = (): null => null;
