export const ClientsScreen = (): null => null;
