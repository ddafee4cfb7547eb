export const FlaggedVisitsScreen = (): null => null;
