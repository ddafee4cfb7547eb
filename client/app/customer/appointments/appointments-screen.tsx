import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { AppointmentList } from './appointment-list';
import { visitLinks } from './visit-links';

export function AppointmentsScreen({
  route,
}: ScreenProps<'Appointments'>): ReactElement {
  const highlightId = route.params?.highlightId;
  // The highlight ends on blur, and the visit is then sorted by date.
  const [seenId, setSeenId] = useState<string>();
  useFocusEffect(
    useCallback(() => () => setSeenId(highlightId), [highlightId]),
  );
  return (
    <AppointmentList
      key={highlightId}
      highlightId={highlightId === seenId ? undefined : highlightId}
      onBook={() => nav.go('Discover')}
      onOpenBooking={(shopId, selection) =>
        nav.go('Booking', { shopId, ...selection })
      }
      {...visitLinks}
    />
  );
}
