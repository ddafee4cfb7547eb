export const TeamScreen = (): null => null;
