import * as Location from 'expo-location';
import type { Located, LocationService } from '../services/location';

const TIMEOUT_MS = 8000;
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 100 };

async function getPosition(): Promise<Located> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      }));
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: 'off' };
  }
}

export const location: LocationService = {
  async isAllowed() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    // With location switched off, Android would offer to switch it on.
    return granted && Location.hasServicesEnabledAsync();
  },

  async locate() {
    // On Android every permission request backgrounds the app, even when already
    // granted, and Discover calls `locate` on each return to the foreground.
    const permission = await Location.getForegroundPermissionsAsync();
    const { granted, canAskAgain } = permission.granted
      ? permission
      : await Location.requestForegroundPermissionsAsync();
    if (!granted) return { failure: canAskAgain ? 'denied' : 'blocked' };

    // The library has no timeout, and indoors a fix may never come.
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ failure: 'slow' }), TIMEOUT_MS);
      void getPosition().then((located) => {
        clearTimeout(timer);
        resolve(located);
      });
    });
  },
};
