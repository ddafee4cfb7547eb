import type { ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { AppointmentDetail } from './appointment-detail';
import { visitLinks } from './visit-links';

export function AppointmentScreen({
  route,
}: ScreenProps<'Appointment'>): ReactElement {
  return (
    <AppointmentDetail
      appointmentId={route.params.appointmentId}
      onReschedule={visitLinks.onReschedule}
      onRepeat={visitLinks.onRepeat}
      onOpenShop={(shopId) => nav.go('ShopProfile', { shopId })}
    />
  );
}
