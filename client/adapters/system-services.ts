import type { Services } from '../services/services';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { SystemPicker } from './date-time-picker';
import { haptics } from './haptics';
import { location } from './location';
import { photos } from './photos';
import { printing } from './printing';
import { sharing } from './sharing';

/** The adapters that need no key, store account or build of our own. */
export function systemServices(
  serverUrl: string,
): Omit<Services, 'billing' | 'crashReports' | 'MapView' | 'push'> {
  return {
    calendar,
    connectivity: createConnectivity(serverUrl),
    DateTimePicker: SystemPicker,
    haptics,
    location,
    photos,
    printing,
    sharing,
  };
}
