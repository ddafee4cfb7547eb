import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/avatar';
import { Badge } from '../../components/badge';
import type { IconName } from '../../components/icon';
import { ListRow, RowGroup } from '../../components/list-row';
import { TabScreen } from '../../components/screen';
import { useMe } from '../../hooks/use-me';
import { useWorkplace } from '../../hooks/use-workplace';
import { nav } from '../navigation/nav';
import type { RouteName } from '../navigation/routes';

const SHOP_ROWS = [
  ['services', 'scissors', 'Services'],
  ['profile', 'image', 'ShopEditor'],
  ['clients', 'users', 'Clients'],
  ['link', 'link', 'ShareLink'],
] as const satisfies [string, IconName, RouteName][];

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { shop, premium } = useWorkplace();
  const name = useMe().data?.name ?? t('account.title');
  return (
    <TabScreen title={t('navigation.tabs.more')} subtitle={shop.name} gap="lg">
      <RowGroup>
        <ListRow
          left={<Avatar name={name} />}
          title={name}
          subtitle={t('account.more.accountHint')}
          onPress={() => nav.go('Account')}
        />
      </RowGroup>
      <RowGroup>
        {SHOP_ROWS.map(([row, icon, route]) => (
          <ListRow
            key={row}
            icon={icon}
            title={t(`account.more.${row}`)}
            subtitle={t(`account.more.${row}Hint`)}
            onPress={() => nav.go(route)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="star"
          title={t('account.more.plan')}
          right={
            <Badge
              label={t(`account.more.${premium ? 'premium' : 'free'}`)}
              tone={premium ? 'shop' : 'neutral'}
            />
          }
          onPress={() => nav.go('Plan')}
        />
        <ListRow
          icon="key"
          tone="neutral"
          title={t('account.ownership.title')}
          onPress={() => nav.go('Ownership')}
        />
      </RowGroup>
    </TabScreen>
  );
}
