import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { useApiQuery } from '../../../hooks/use-api-query';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { BookingBar } from './booking-bar';
import { Profile } from './profile';

export function ShopProfileScreen({
  route,
}: ScreenProps<'ShopProfile'>): ReactElement {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const query = useApiQuery(
    'GET /shops/:shopId',
    { params: { shopId } },
    { saved: true },
  );

  if (query.error?.status === 404) {
    return (
      <Screen title={t('shopProfile.title')}>
        <Empty
          icon="scissors"
          title={t('shopProfile.gone.title')}
          message={t('shopProfile.gone.message')}
          action={{
            label: t('shopProfile.gone.action'),
            onPress: () => nav.go('Discover'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shopProfile.title')}
      padded={false}
      footer={query.data && <BookingBar shop={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(shop) => <Profile shop={shop} />}</QueryView>
    </Screen>
  );
}
