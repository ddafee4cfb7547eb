import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useMe } from '../../hooks/use-me';
import { useWorkplace } from '../../hooks/use-workplace';
import { CloseShop } from './close-shop';
import { SubscriptionNote } from './subscription-note';
import { TransferShop } from './transfer-shop';

export function OwnershipScreen(): ReactElement {
  const { t } = useTranslation();
  const { shop } = useWorkplace();
  return (
    <Screen title={t('account.ownership.title')} subtitle={shop.name}>
      <QueryView query={useMe()}>
        {(me) => (
          <>
            <TransferShop me={me} shop={shop} />
            <CloseShop me={me} shop={shop} />
          </>
        )}
      </QueryView>
      {shop.premiumUntil !== null && <SubscriptionNote />}
    </Screen>
  );
}
