import type { Service } from '@aprumo/domain/api/services';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';

function Summary({
  service,
  children,
}: {
  service: Service;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row>
      <Photo photo={service.photo} size={60} radius="sm" />
      <Stack gap="xxs" grow>
        <Text variant="card" numberOfLines={2}>
          {service.name}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="label" color="money" tabular>
            {formatMoney(service.priceCents)}
          </Text>
          <Text color="secondary">{formatDuration(service.durationMin)}</Text>
        </Row>
      </Stack>
      {children}
    </Row>
  );
}

export function ServiceCard({
  service,
  onPress,
}: {
  service: Service;
  onPress: () => void;
}): ReactElement {
  return (
    <Card padding="md" onPress={onPress}>
      <Summary service={service}>
        <Icon name="chevron-right" color="faint" />
      </Summary>
    </Card>
  );
}

export function ArchivedServiceCard({
  service,
}: {
  service: Service;
}): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId, serviceId: service.id };
  const restore = useApiMutation('PATCH /shops/:shopId/services/:serviceId', {
    onSuccess: () => toast.success(t('services.wasRestored')),
  });
  return (
    <Card padding="md">
      <Summary service={service} />
      <WriteError write={restore} />
      <Button
        label={t('services.restore')}
        aria-label={t('services.restoreNamed', { name: service.name })}
        icon="rotate-ccw"
        variant="soft"
        small
        busy={restore.isPending}
        onPress={() => restore.mutate({ params, body: { archived: false } })}
      />
    </Card>
  );
}
