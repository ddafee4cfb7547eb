import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '../services/services';
import { createStoreBilling } from './billing';
import { createCrashReports } from './crash-reports';
import { GoogleMap } from './google-map';
import { createLocalPush } from './push';
import { systemServices } from './system-services';

/** Every real adapter, for a build that goes to the stores. */
export function phoneServices(serverUrl: string): Services {
  const built = Constants.expoConfig?.extra;
  return {
    ...systemServices(serverUrl),
    billing: createStoreBilling(),
    crashReports: createCrashReports(built?.hasFirebase),
    MapView: built?.hasMapsKey[Platform.OS] ? GoogleMap : null,
    push: createLocalPush(),
  };
}
