import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { formatList } from '@aprumo/domain/format/text';
import { wholeWeek } from '@aprumo/domain/schedule/week';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { useSavedShop } from '../../../hooks/use-agenda';
import { HoursSheet, ProfileSheet, ServicesSheet } from './setting-sheets';

const sheets = {
  profile: ProfileSheet,
  services: ServicesSheet,
  hours: HoursSheet,
};

function summarizeServices(
  { serviceIds }: TeamBarber,
  shop: ShopProfile,
): string {
  if (!serviceIds) return t('team.services.all');
  const done = shop.services.filter(({ id }) => serviceIds.includes(id));
  return formatList(done.map(({ name }) => name)) || t('team.services.none');
}

function summarizeHours({ hours }: TeamBarber): string {
  if (!hours) return t('team.hours.shop');
  const worked = wholeWeek(hours).filter(({ closed }) => !closed);
  return t('team.hours.own', { count: worked.length });
}

/** What the owner sets for a barber. Each row opens its own sheet. */
export function BarberSettings({
  barber,
}: {
  barber: TeamBarber;
}): ReactElement {
  const setup = useSavedShop();
  const [editing, setEditing] = useState<keyof typeof sheets | null>(null);
  const OpenSheet = editing && sheets[editing];
  return (
    <QueryView query={setup}>
      {(shop) => (
        <>
          <RowGroup>
            <ListRow
              icon="user"
              title={t('team.barber.profile')}
              onPress={() => setEditing('profile')}
            />
            <ListRow
              icon="scissors"
              title={t('team.services.title')}
              subtitle={summarizeServices(barber, shop)}
              onPress={() => setEditing('services')}
            />
            <ListRow
              icon="clock"
              title={t('team.hours.title')}
              subtitle={summarizeHours(barber)}
              onPress={() => setEditing('hours')}
            />
          </RowGroup>
          {OpenSheet && (
            <OpenSheet
              barber={barber}
              shop={shop}
              onClose={() => setEditing(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
