export const NoticeSettingsScreen = (): null => null;
