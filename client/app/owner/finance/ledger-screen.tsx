export const LedgerScreen = (): null => null;
