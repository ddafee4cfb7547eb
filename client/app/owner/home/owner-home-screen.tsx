export const OwnerHomeScreen = (): null => null;
