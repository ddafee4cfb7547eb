export const ShopGalleryScreen = (): null => null;
