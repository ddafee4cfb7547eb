export const ShopDetailsScreen = (): null => null;
