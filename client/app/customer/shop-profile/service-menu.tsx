import type { ShopProfile } from '@aprumo/domain/api/shops';
import { acceptsBookings } from '@aprumo/domain/booking-choice';
import { formatDuration, formatMoney } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Photo } from '../../../components/photo';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';

/** A long menu would bury the team and the hours. */
const SHOWN_AT_FIRST = 8;

export function ServiceMenu({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const total = shop.services.length;
  const bookable = acceptsBookings(shop);
  const book = (serviceId: string): void =>
    nav.go('Booking', { shopId: shop.id, serviceIds: [serviceId] });

  return (
    <Section
      title={t('shopProfile.services.title')}
      hint={bookable ? t('shopProfile.services.hint') : undefined}
    >
      <RowGroup>
        {shop.services
          .slice(0, shown)
          .map(({ id, name, photo, priceCents, durationMin }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={formatDuration(durationMin)}
              left={
                <Photo photo={photo} seed={shop.id} size={56} radius="sm" />
              }
              right={
                <Text variant="card" color="money" tabular>
                  {formatMoney(priceCents)}
                </Text>
              }
              chevron={false}
              onPress={bookable ? () => book(id) : undefined}
            />
          ))}
        {shown < total && (
          <Button
            variant="plain"
            small
            label={t('booking.services.seeAll', { count: total })}
            onPress={() => setShown(total)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
