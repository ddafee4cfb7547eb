export const ShopClosuresScreen = (): null => null;
