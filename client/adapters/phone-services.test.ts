import Constants from 'expo-constants';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { GoogleMap } from './google-map';
import { phoneServices } from './phone-services';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-haptics');
jest.mock('expo-iap', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('./push', () => ({ createLocalPush: jest.fn() }));

function createServices(hasMapsKey = {}) {
  Constants.expoConfig = { extra: { hasFirebase: false, hasMapsKey } };
  return phoneServices('https://aprumo.test');
}

test("a build with this platform's Maps key has a map", () => {
  expect(createServices({ [Platform.OS]: true }).MapView).toBe(GoogleMap);
});

test("a build with only the other platform's Maps key has no map", () => {
  const hasMapsKey = { ios: true, android: true, [Platform.OS]: false };
  expect(createServices(hasMapsKey).MapView).toBeNull();
});

test('haptics play the success pattern', () => {
  createServices().haptics.success();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
