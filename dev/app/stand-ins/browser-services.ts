import { createConnectivity } from '@aprumo/client/adapters/connectivity';
import { location } from '@aprumo/client/adapters/location';
import { photos } from '@aprumo/client/adapters/photos';
import type { Services } from '@aprumo/client/services/services';
import { calendarFile } from '../../../web/adapters/calendar';
import { fixedBilling } from './billing';
import { browserPrinting, browserSharing } from './browser-files';
import { BrowserPicker } from './browser-picker';
import { recordingCrashReports } from './crash-reports';
import { DrawnMap } from './drawn-map';
import { recordingPush } from './push';

/** The real adapters that work in a browser, and stand-ins for the rest. */
export function browserServices(serverUrl: string): Services {
  return {
    billing: fixedBilling('active'),
    calendar: calendarFile,
    connectivity: createConnectivity(serverUrl),
    crashReports: recordingCrashReports,
    DateTimePicker: BrowserPicker,
    haptics: { success: () => undefined },
    location,
    MapView: DrawnMap,
    photos,
    printing: browserPrinting,
    push: recordingPush,
    sharing: browserSharing,
  };
}
