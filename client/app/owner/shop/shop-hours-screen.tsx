export const ShopHoursScreen = (): null => null;
