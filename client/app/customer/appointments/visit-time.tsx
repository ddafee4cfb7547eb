import type { Appointment } from '@aprumo/domain/api/appointments';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useVisitDay, appendZoneName, type VisitDay } from './visit-words';

interface VisitTimeProps {
  visit: VisitDay & Pick<Appointment, 'time' | 'endTime'>;
  /** White and centred, for a gradient. */
  hero?: boolean;
}

export function VisitTime({ visit, hero }: VisitTimeProps): ReactElement {
  const { t } = useTranslation();
  const span = t('appointments.span', { from: visit.time, to: visit.endTime });
  const look = hero && ({ color: 'inverse', align: 'center' } as const);
  return (
    <Stack gap="xxs">
      <Text variant="section" weight="semibold" {...look}>
        {capitalize(useVisitDay(visit))}
      </Text>
      <Text variant="lead" {...look}>
        {appendZoneName(span, visit.shop.utcOffsetMin)}
      </Text>
    </Stack>
  );
}
