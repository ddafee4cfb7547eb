export const ShopAddressScreen = (): null => null;
