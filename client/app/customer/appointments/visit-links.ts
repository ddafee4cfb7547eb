import { nav } from '../../navigation/nav';
import type { CardLinks } from './appointment-card';

/** Where a customer's visit leads in the app. The public site has its own. */
export const visitLinks: CardLinks = {
  onOpen: ({ id }) => nav.go('Appointment', { appointmentId: id }),
  onReschedule: ({ id, shopId }) =>
    nav.go('Booking', { shopId, rescheduleId: id }),
  onRepeat: ({ id, shopId }) => nav.go('Booking', { shopId, repeatId: id }),
};
