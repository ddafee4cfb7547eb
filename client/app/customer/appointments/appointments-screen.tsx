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
  // Once the customer has looked away, the new visit takes its place by date.
  const [seenId, setSeenId] = useState<string>();
  useFocusEffect(
    useCallback(() => () => setSeenId(highlightId), [highlightId]),
  );
  return (
    <AppointmentList
      key={highlightId}
      highlightId={highlightId === seenId ? undefined : highlightId}
      onBook={() => nav.go('Discover')}
      {...visitLinks}
    />
  );
}
