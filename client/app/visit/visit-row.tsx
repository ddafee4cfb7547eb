import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatShortDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { useWorkplace } from '../../hooks/use-workplace';
import { personOf, serviceNames, visitLook } from './visit-look';

interface VisitRowProps {
  visit: Appointment;
  onPress?: () => void;
  showDate?: boolean;
  showBarber?: boolean;
  /** In one client's history, the services replace the name as the title. */
  hideCustomer?: boolean;
}

/** A visit in any of the staff's lists. */
export function VisitRow({
  visit,
  onPress,
  showDate,
  showBarber,
  hideCustomer,
}: VisitRowProps): ReactElement {
  const { t } = useTranslation();
  const { now, today } = useWorkplace();
  const title = hideCustomer ? serviceNames(visit) : personOf(visit);
  const subtitle = hideCustomer ? visit.guestName : serviceNames(visit);
  const year = visit.date.slice(0, 4);
  return (
    <Card padding="md" onPress={onPress}>
      <Row align="flex-start">
        <Stack gap="xs" align="center">
          <Text variant="card" tabular>
            {visit.time}
          </Text>
          <Text variant="caption" tabular>
            {showDate ? formatShortDate(visit.date) : visit.endTime}
          </Text>
          {showDate && !today.startsWith(year) && (
            <Text variant="caption" tabular>
              {year}
            </Text>
          )}
        </Stack>
        <Stack gap="xxs" grow>
          <Row gap="sm">
            <Text variant="card" numberOfLines={1} grow>
              {title}
            </Text>
            <Text
              variant="label"
              color={visit.status === 'completed' ? 'money' : 'secondary'}
              struck={
                visit.status === 'cancelled' || visit.status === 'no_show'
              }
              tabular
            >
              {formatMoney(visit.priceCents)}
            </Text>
          </Row>
          <Row gap="sm" align="flex-start">
            <Stack gap="none" grow>
              {subtitle ? <Text numberOfLines={1}>{subtitle}</Text> : null}
              {showBarber && (
                <Text variant="caption" numberOfLines={1}>
                  {t('visit.withBarber', { name: visit.barberName })}
                </Text>
              )}
            </Stack>
            <Badge {...visitLook(visit, now)} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
