export const ServicesScreen = (): null => null;
