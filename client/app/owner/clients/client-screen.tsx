export const ClientScreen = (): null => null;
