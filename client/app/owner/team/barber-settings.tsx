import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { formatPercent } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { wholeWeek } from '@aprumo/domain/schedule/week';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Stack } from '../../../components/layout';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PremiumLock } from '../../../components/premium-lock';
import { QueryView } from '../../../components/query-view';
import { useSavedShop } from '../../../hooks/use-agenda';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import {
  CommissionSheet,
  HoursSheet,
  ProfileSheet,
  ServicesSheet,
} from './setting-sheets';

const sheets = {
  profile: ProfileSheet,
  services: ServicesSheet,
  hours: HoursSheet,
  commission: CommissionSheet,
};

function servicesSummary(
  { serviceIds }: TeamBarber,
  shop: ShopProfile,
): string {
  if (!serviceIds) return t('team.services.all');
  const done = shop.services.filter(({ id }) => serviceIds.includes(id));
  return formatList(done.map(({ name }) => name)) || t('team.services.none');
}

function hoursSummary({ hours }: TeamBarber): string {
  if (!hours) return t('team.hours.shop');
  const worked = wholeWeek(hours).filter(({ closed }) => !closed);
  return t('team.hours.own', { count: worked.length });
}

function commissionSummary({ commissionPct }: TeamBarber): string {
  return commissionPct === null
    ? t('team.commission.unset')
    : t('team.commission.rate', { percent: formatPercent(commissionPct) });
}

/** What the owner sets for a barber. Each row opens its own sheet. */
export function BarberSettings({
  barber,
}: {
  barber: TeamBarber;
}): ReactElement {
  const { premium } = useWorkplace();
  const setup = useSavedShop();
  const [editing, setEditing] = useState<keyof typeof sheets | null>(null);
  const OpenSheet = editing && sheets[editing];
  return (
    <QueryView query={setup}>
      {(shop) => (
        <Stack>
          <RowGroup>
            <ListRow
              icon="user"
              title={t('team.barber.profile')}
              onPress={() => setEditing('profile')}
            />
            <ListRow
              icon="scissors"
              title={t('team.services.title')}
              subtitle={servicesSummary(barber, shop)}
              onPress={() => setEditing('services')}
            />
            <ListRow
              icon="clock"
              title={t('team.hours.title')}
              subtitle={hoursSummary(barber)}
              onPress={() => setEditing('hours')}
            />
            {premium && (
              <ListRow
                icon="percent"
                title={t('team.commission.title')}
                subtitle={commissionSummary(barber)}
                onPress={() => setEditing('commission')}
              />
            )}
          </RowGroup>
          {!premium && (
            <PremiumLock
              compact
              message={t('team.commission.locked')}
              onUpgrade={() => nav.go('Plan')}
            />
          )}
          {OpenSheet && (
            <OpenSheet
              barber={barber}
              shop={shop}
              onClose={() => setEditing(null)}
            />
          )}
        </Stack>
      )}
    </QueryView>
  );
}
