import type { ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { Confirmation } from './confirmation';

export function ConfirmationScreen({
  route,
}: ScreenProps<'Confirmation'>): ReactElement {
  const { appointmentId } = route.params;
  return (
    <Confirmation
      appointmentId={appointmentId}
      onDone={() => nav.go('Appointments', { highlightId: appointmentId })}
    />
  );
}
