import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Service } from '@aprumo/domain/api/services';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { Tile } from './tile';

const SHOWN_AT_FIRST = 5;

interface ServiceTileProps {
  service: Service;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ServiceTile({ service, ...tile }: ServiceTileProps): ReactElement {
  const onAccent = tile.chosen ? 'inverse' : undefined;
  return (
    <Tile role="checkbox" {...tile}>
      <Row padding="md">
        <Icon
          name={tile.chosen ? 'check-square' : 'square'}
          color={onAccent ?? 'faint'}
        />
        {service.photo && <Photo photo={service.photo} size={44} radius="sm" />}
        <Stack gap="none" grow>
          <Text variant="card" color={onAccent} numberOfLines={3}>
            {service.name}
          </Text>
          <Text color={onAccent ?? 'secondary'}>
            {formatDuration(service.durationMin)}
          </Text>
        </Stack>
        <Text variant="card" color={onAccent ?? 'money'} tabular>
          {formatMoney(service.priceCents)}
        </Text>
      </Row>
    </Tile>
  );
}

interface ServicePickerProps {
  offered: Service[];
  /** May hold services that the shop no longer offers. */
  wantedIds: string[];
  earlier?: AppointmentWithShop;
  onChange: (ids: string[]) => void;
}

export function ServicePicker({
  offered,
  wantedIds,
  earlier,
  onChange,
}: ServicePickerProps): ReactElement {
  const { t } = useTranslation();
  const chosenIds = wantedIds.filter((id) =>
    offered.some((service) => service.id === id),
  );
  const goneNames = (earlier?.services ?? [])
    .filter(({ serviceId }) => !chosenIds.includes(serviceId))
    .map(({ name }) => name);

  // Whoever arrives with services chosen sees those alone, so the times are near.
  const [arrivedWith] = useState(chosenIds);
  const [expanded, setExpanded] = useState(false);
  const folded = arrivedWith.length > 0 && !expanded;
  const shown = offered.filter(({ id }, index) =>
    folded ? arrivedWith.includes(id) : expanded || index < SHOWN_AT_FIRST,
  );

  function toggle(id: string): void {
    if (!chosenIds.includes(id)) return onChange([...chosenIds, id]);
    if (folded) setExpanded(true);
    onChange(chosenIds.filter((other) => other !== id));
  }

  const limit = limits.servicesPerVisit;
  return (
    <Section
      title={t('booking.services.title')}
      hint={
        !folded && offered.length > 1
          ? t('booking.services.hint', {
              limit: Math.min(limit, offered.length),
            })
          : undefined
      }
      action={
        folded && shown.length < offered.length
          ? {
              label: t('booking.services.change'),
              onPress: () => setExpanded(true),
            }
          : undefined
      }
    >
      {chosenIds.length < wantedIds.length && (
        <Banner
          tone="warning"
          message={
            goneNames.length > 0
              ? t('booking.services.gone', { names: formatList(goneNames) })
              : t('booking.services.oneGone')
          }
        />
      )}
      <Stack gap="sm">
        {shown.map((service) => {
          const chosen = chosenIds.includes(service.id);
          return (
            <ServiceTile
              key={service.id}
              service={service}
              chosen={chosen}
              disabled={!chosen && chosenIds.length >= limit}
              onPress={() => toggle(service.id)}
            />
          );
        })}
        {!folded && shown.length < offered.length && (
          <Button
            label={t('booking.services.seeAll', { count: offered.length })}
            icon="chevron-down"
            variant="plain"
            small
            onPress={() => setExpanded(true)}
          />
        )}
      </Stack>
    </Section>
  );
}
