import { createContext, useContext } from 'react';
import type { BillingService } from './billing';
import type { CalendarService } from './calendar';
import type { ConnectivityService } from './connectivity';
import type { CrashReports } from './crash-reports';
import type { DateTimePicker } from './date-time-picker';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapView } from './map';
import type { PhotoService } from './photos';
import type { PrintService } from './printing';
import type { PushService } from './push';
import type { ShareService } from './sharing';

/** Everything outside the app. An entry point hands these to `<App>`. */
export interface Services {
  billing: BillingService;
  calendar: CalendarService;
  connectivity: ConnectivityService;
  crashReports: CrashReports;
  DateTimePicker: DateTimePicker;
  haptics: HapticsService;
  location: LocationService;
  /** Null in a build with no Maps key. */
  MapView: MapView | null;
  photos: PhotoService;
  printing: PrintService;
  push: PushService;
  sharing: ShareService;
}

/** Partial, so that the public site bundles only what its screens use. */
export const ServicesContext = createContext<Partial<Services>>({});

export function useService<Name extends keyof Services>(
  name: Name,
): Services[Name] {
  const service: Services[Name] | undefined = useContext(ServicesContext)[name];
  if (service === undefined) {
    throw new Error(`The entry point handed in no "${name}" service.`);
  }
  return service;
}
