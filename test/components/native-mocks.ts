// The mocks that these native libraries publish for Jest.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Only the gallery's pinch gesture uses it, and a browser test covers that.
jest.mock('react-native-reanimated', () => ({}));
// Expo's own mock answers with no UUID at all.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Only a built app has a manifest to read its scheme from.
jest.mock('expo-linking', () => ({ createURL: () => 'aprumo://' }));
