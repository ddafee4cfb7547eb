export const ConfirmationScreen = (): null => null;
