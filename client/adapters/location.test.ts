import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location');
const library = jest.mocked(Location);

const fix = { coords: { latitude: -3.13, longitude: -60.02 } };
const point = { lat: -3.13, lng: -60.02 };

beforeEach(() => {
  jest.useFakeTimers();
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('checking the permission does not prompt', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.isAllowed()).toBe(false);
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'with permission, it is allowed if location is on: %s',
  async (on) => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    library.hasServicesEnabledAsync.mockResolvedValue(on);
    expect(await location.isAllowed()).toBe(on);
  },
);

test('a recent fix spares the wait for a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(fix);
  expect(await location.locate()).toEqual({ point });
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a permission already given is not asked for again', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.getLastKnownPositionAsync.mockResolvedValue(fix);
  expect(await location.locate()).toEqual({ point });
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('with no recent fix it takes a new one', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(fix);
  expect(await location.locate()).toEqual({ point });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain %s is "%s"', async (canAskAgain, failure) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain,
  });
  expect(await location.locate()).toEqual({ failure });
});

test('location switched off is told apart from a refusal', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );
  expect(await location.locate()).toEqual({ failure: 'off' });
});

test('a fix that never comes is given up after 8 seconds', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const located = location.locate();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await located).toEqual({ failure: 'slow' });
});
