export const FinanceScreen = (): null => null;
