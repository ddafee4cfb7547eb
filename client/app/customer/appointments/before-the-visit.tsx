import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useService } from '../../../services/services';
import { serviceNames } from '../../visit/visit-look';
import { useDeadlineText } from './use-deadline-text';
import { servicesWithBarber } from './visit-words';

/** For a visit still to come: the phone's calendar, and the time left to cancel. */
export function BeforeTheVisit({
  visit,
}: {
  visit: AppointmentWithShop;
}): ReactElement {
  const { t } = useTranslation();
  const calendar = useService('calendar');
  const { shop } = visit;

  const addToCalendar = (): Promise<void> =>
    calendar
      .add({
        title: t('appointments.calendar.title', {
          services: serviceNames(visit),
          shop: shop.name,
        }),
        start: new Date(visit.start),
        end: new Date(visit.end),
        location: shop.address,
        notes: servicesWithBarber(visit),
      })
      .catch(() => toast.error(t('appointments.calendar.failed')));

  return (
    <Stack gap="sm">
      <Button
        label={t('appointments.calendar.add')}
        icon="calendar"
        variant="outline"
        small
        onPress={addToCalendar}
      />
      <Text variant="caption" align="center">
        {useDeadlineText(visit.start, shop.utcOffsetMin)}
      </Text>
    </Stack>
  );
}
