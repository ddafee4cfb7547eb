import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useLive } from '../../../hooks/use-live';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { VisitList } from '../visit-list';

export function OpenVisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const visits = usePagedQuery(
    'GET /shops/:shopId/open-visits',
    { params },
    useLive(),
  );
  return (
    <Screen title={t('home.open.title')} scroll={false}>
      <VisitList
        query={visits}
        header={
          visits.data?.length ? (
            <Text color="secondary">{t('home.open.hint')}</Text>
          ) : null
        }
        empty={
          <Empty
            icon="check"
            tone="success"
            title={t('home.open.empty')}
            message={t('home.open.emptyHint')}
            action={{
              label: t('home.seeAgenda'),
              onPress: () => nav.go('Agenda'),
            }}
          />
        }
      />
    </Screen>
  );
}
