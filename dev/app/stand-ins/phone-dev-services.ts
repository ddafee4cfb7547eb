import { systemServices } from '@aprumo/client/adapters/system-services';
import type { Services } from '@aprumo/client/services/services';
import { fixedBilling } from './billing';
import { recordingCrashReports } from './crash-reports';
import { DrawnMap } from './drawn-map';
import { recordingPush } from './push';

/** The phone's own adapters, and stand-ins for what Expo Go lacks. */
export function phoneDevServices(serverUrl: string): Services {
  return {
    ...systemServices(serverUrl),
    billing: fixedBilling('active'),
    crashReports: recordingCrashReports,
    MapView: DrawnMap,
    push: recordingPush,
  };
}
