import type { FlaggedVisit } from '@aprumo/domain/api/home';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize, shortName } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { Icon } from '../../../components/icon';
import { Divider, Row, Stack } from '../../../components/layout';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useVisitStatus } from '../../visit/use-visit-status';
import { personOf, serviceNames } from '../../visit/visit-look';

interface FlaggedCardProps {
  visit: FlaggedVisit;
  onOpen: () => void;
  onMove: () => void;
}

function Summary({ visit }: { visit: FlaggedVisit }): ReactElement {
  const { t } = useTranslation();
  const day = capitalize(formatRelativeDay(visit.date, useWorkplace().today));
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="card" numberOfLines={2} grow>
          {personOf(visit)}
        </Text>
        <Icon name="chevron-right" color="faint" />
      </Row>
      <IconRow icon="calendar">
        {t('home.when', { day, time: visit.time })}
      </IconRow>
      <IconRow icon="scissors">
        {t('home.flagged.what', {
          services: serviceNames(visit),
          barber: visit.barberName,
        })}
      </IconRow>
    </Stack>
  );
}

/** A flagged visit with its three ways out: another barber, another time, or cancelling. */
export function FlaggedCard({
  visit,
  onOpen,
  onMove,
}: FlaggedCardProps): ReactElement {
  const { t } = useTranslation();
  const status = useVisitStatus(visit);
  const reassign = useApiMutation(
    'POST /appointments/:appointmentId/reschedule',
    {
      onSuccess: ({ barberName: name }) =>
        toast.success(t('home.flagged.given', { name })),
    },
  );
  const freeNames = visit.freeBarbers.map(({ displayName }) => displayName);
  const someoneFree = freeNames.length > 0;
  return (
    <Card role="group" aria-label={visit.customerName}>
      <Tap onPress={onOpen}>
        <Summary visit={visit} />
      </Tap>
      {visit.flag && (
        <Badge
          tone="warning"
          icon="alert-triangle"
          label={t(`visit.flag.${visit.flag}`)}
        />
      )}
      <Divider />
      <Text variant="caption">
        {t(someoneFree ? 'home.flagged.giveTo' : 'home.flagged.nobodyFree')}
      </Text>
      {someoneFree && (
        <Row gap="sm" wrap>
          {visit.freeBarbers.map(({ id, displayName: name }) => (
            <Button
              key={id}
              label={shortName(name, freeNames)}
              aria-label={t('home.flagged.giveToNamed', { name })}
              icon="user-check"
              variant="soft"
              small
              grow
              disabled={reassign.isPending}
              onPress={() =>
                reassign.mutate({
                  params: { appointmentId: visit.id },
                  body: { start: visit.start, barberId: id },
                })
              }
            />
          ))}
        </Row>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('home.flagged.move')}
          icon="clock"
          variant="outline"
          small
          grow
          onPress={onMove}
        />
        <Button
          label={t('common.cancel')}
          variant="outline"
          tone="danger"
          small
          grow
          busy={status.write.isPending}
          onPress={status.cancel}
        />
      </Row>
      <WriteError write={reassign} />
      <WriteError write={status.write} />
    </Card>
  );
}
