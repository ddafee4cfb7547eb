import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Service } from '@aprumo/domain/api/services';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { Tile } from './tile';

const INITIAL_ROW_COUNT = 5;

interface ServiceTileProps {
  service: Service;
  photo: ReactNode;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ServiceTile({
  service,
  photo,
  ...tile
}: ServiceTileProps): ReactElement {
  const onAccent = tile.chosen ? 'inverse' : undefined;
  return (
    <Tile role="checkbox" {...tile}>
      <Row padding="md">
        <Icon
          name={tile.chosen ? 'check-square' : 'square'}
          color={onAccent ?? 'faint'}
        />
        {photo}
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
  shop: ShopProfile;
  /** May hold services that the shop no longer offers. */
  requestedIds: string[];
  originalVisit?: AppointmentWithShop;
  onChange: (ids: string[]) => void;
}

export function ServicePicker({
  shop,
  requestedIds,
  originalVisit,
  onChange,
}: ServicePickerProps): ReactElement {
  const { t } = useTranslation();
  const shopServices = shop.services;
  // Every row gets a picture or none does, so that the names align.
  const hasPhotos = shopServices.some(({ photo }) => photo);
  const chosenIds = requestedIds.filter((id) =>
    shopServices.some((service) => service.id === id),
  );
  const archivedNames = (originalVisit?.services ?? [])
    .filter(({ serviceId }) => !chosenIds.includes(serviceId))
    .map(({ name }) => name);

  // With preselected services the list starts collapsed, to bring the times into view.
  const [preselectedIds] = useState(chosenIds);
  const [expanded, setExpanded] = useState(false);
  const collapsed = preselectedIds.length > 0 && !expanded;
  const visibleServices = shopServices.filter(({ id }, index) =>
    collapsed
      ? preselectedIds.includes(id)
      : expanded || index < INITIAL_ROW_COUNT,
  );

  function toggleService(id: string): void {
    if (!chosenIds.includes(id)) return onChange([...chosenIds, id]);
    if (collapsed) setExpanded(true);
    onChange(chosenIds.filter((other) => other !== id));
  }

  const limit = limits.servicesPerVisit;
  return (
    <Section
      title={t('booking.services.title')}
      hint={
        !collapsed && shopServices.length > 1
          ? t('booking.services.hint', {
              limit: Math.min(limit, shopServices.length),
            })
          : undefined
      }
      action={
        collapsed && visibleServices.length < shopServices.length
          ? {
              label: t('booking.services.change'),
              onPress: () => setExpanded(true),
            }
          : undefined
      }
    >
      {chosenIds.length < requestedIds.length && (
        <Banner
          tone="warning"
          message={
            archivedNames.length > 0
              ? t('booking.services.gone', { names: formatList(archivedNames) })
              : t('booking.services.oneGone')
          }
        />
      )}
      <Stack gap="sm">
        {visibleServices.map((service) => {
          const chosen = chosenIds.includes(service.id);
          return (
            <ServiceTile
              key={service.id}
              service={service}
              photo={
                hasPhotos && (
                  <Photo
                    photo={service.photo}
                    seed={shop.id}
                    size={44}
                    radius="sm"
                  />
                )
              }
              chosen={chosen}
              disabled={!chosen && chosenIds.length >= limit}
              onPress={() => toggleService(service.id)}
            />
          );
        })}
        {!collapsed && visibleServices.length < shopServices.length && (
          <Button
            label={t('booking.services.seeAll', { count: shopServices.length })}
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
