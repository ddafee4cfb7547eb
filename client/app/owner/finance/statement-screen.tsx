export const StatementScreen = (): null => null;
