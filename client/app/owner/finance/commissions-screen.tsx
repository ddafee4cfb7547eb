export const CommissionsScreen = (): null => null;
