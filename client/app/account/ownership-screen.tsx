export const OwnershipScreen = (): null => null;
