import type { Me } from '@aprumo/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../components/choice-rows';
import { IconCircle, type IconName } from '../../components/icon';
import { ListRow, RowGroup } from '../../components/list-row';
import { postOf } from '../../hooks/use-workplace';
import { useSession, type Portal } from '../../services/session';
import { nav } from '../navigation/nav';

const icons: Record<Portal, IconName> = {
  customer: 'user',
  owner: 'home',
  barber: 'scissors',
};

function RoleRow({ role, hint }: { role: Portal; hint: string }): ReactElement {
  const { t } = useTranslation();
  const current = useSession(({ portal }) => portal === role);
  return (
    <CheckRow
      radio
      left={
        <IconCircle
          name={icons[role]}
          tone={role === 'customer' ? role : 'shop'}
          size={36}
        />
      }
      title={t(`account.roles.${role}`)}
      subtitle={hint}
      value={current}
      onChange={() => nav.restart(role)}
    />
  );
}

/** The portals that an account can open, and the ways into the others. */
export function RoleSwitch({ me }: { me?: Me }): ReactElement {
  const { t } = useTranslation();
  const owner = me && postOf(me, 'owner');
  const barber = me && postOf(me, 'barber');
  return (
    <RowGroup>
      {me && <RoleRow role="customer" hint={t('account.roles.customerHint')} />}
      {owner && <RoleRow role="owner" hint={owner.shop.name} />}
      {barber && (
        <RoleRow
          role="barber"
          hint={
            barber.active
              ? barber.shop.name
              : t('account.roles.former', { shop: barber.shop.name })
          }
        />
      )}
      {!owner && (
        <ListRow
          icon={icons.owner}
          tone="shop"
          title={t(
            me?.ownedShop ? 'account.roles.resume' : 'navigation.welcome.owner',
          )}
          subtitle={me?.ownedShop?.name ?? t('account.roles.openShopHint')}
          onPress={() => nav.go('Wizard')}
        />
      )}
      {!barber?.active && (
        <ListRow
          icon={icons.barber}
          tone="shop"
          title={t('navigation.welcome.invite')}
          subtitle={t('account.roles.inviteHint')}
          onPress={() => nav.go('Invite')}
        />
      )}
    </RowGroup>
  );
}
