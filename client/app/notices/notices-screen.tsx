import type { Notice } from '@aprumo/domain/api/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { PagedList } from '../../components/paged-list';
import { QueryView } from '../../components/query-view';
import { Screen, TabScreen } from '../../components/screen';
import { Empty } from '../../components/states';
import { showErrorToast } from '../../components/show-error-toast';
import { usePagedQuery } from '../../hooks/use-api-query';
import { useMarkRead, useUnreadCount } from '../../hooks/use-notices';
import type { ScreenProps } from '../navigation/routes';
import { NoticeCard } from './notice-card';
import { kindsOfNotice } from './notice-kinds';
import { useDeliveryBanners } from './use-delivery-banners';

export function NoticesScreen({
  route,
}: ScreenProps<'Notices' | 'CustomerNotices'>): ReactElement {
  const { t } = useTranslation();
  const inbox = usePagedQuery('GET /notices', {}, { saved: true });
  const markRead = useMarkRead();
  const deliveryBanners = useDeliveryBanners();

  function openNotice(notice: Notice): void {
    if (!notice.read) markRead.mutate({ body: { ids: [notice.id] } });
    kindsOfNotice[notice.kind].open(notice);
  }

  const markAll = useUnreadCount() > 0 && (
    <Button
      variant="plain"
      small
      label={t('notices.markAllRead')}
      onPress={() => markRead.mutate({ body: {} }, { onError: showErrorToast })}
    />
  );
  const list = (
    <QueryView query={inbox} fill>
      {(notices) => (
        <PagedList
          items={notices}
          {...inbox.paging}
          header={deliveryBanners}
          renderItem={(notice) => (
            <NoticeCard notice={notice} onPress={() => openNotice(notice)} />
          )}
          empty={
            <Empty
              icon="bell"
              title={t('notices.empty.title')}
              message={t('notices.empty.message')}
            />
          }
        />
      )}
    </QueryView>
  );

  return route.name === 'CustomerNotices' ? (
    <TabScreen title={t('notices.title')} actions={markAll} scroll={false}>
      {list}
    </TabScreen>
  ) : (
    <Screen title={t('notices.title')} action={markAll} scroll={false}>
      {list}
    </Screen>
  );
}
