export const ShopEditorScreen = (): null => null;
