import type { BookingSelection } from '@aprumo/client/app/customer/booking/booking-form';
import { navigate } from 'wouter/use-browser-location';

/** The parameter names match the app's, so one link opens the same slot in both. */
export function parseSelection(query: URLSearchParams): BookingSelection {
  const { serviceIds, barberId, date, time } = Object.fromEntries(query);
  return { serviceIds: serviceIds?.split(','), barberId, date, time };
}

export function buildSelectionUrl(
  path: string,
  { serviceIds, ...slot }: BookingSelection,
): URL {
  const url = new URL(path, location.origin);
  const params = { serviceIds: serviceIds?.join(), ...slot };
  for (const [name, value] of Object.entries(params)) {
    if (value) url.searchParams.set(name, value);
  }
  return url;
}

/** A phone's browser may reload the page while the user reads their sign-in code. */
export function saveSelectionInUrl(selection: BookingSelection): void {
  navigate(buildSelectionUrl(location.pathname, selection), { replace: true });
}
