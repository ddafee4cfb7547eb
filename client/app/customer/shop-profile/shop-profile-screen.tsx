export const ShopProfileScreen = (): null => null;
