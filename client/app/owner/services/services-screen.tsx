import type { Service } from '@aprumo/domain/api/services';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Segmented } from '../../../components/segmented';
import { Empty } from '../../../components/states';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import { ArchivedServiceCard, ServiceCard } from './service-cards';
import { ServiceSheet } from './service-sheet';

type Shelf = 'active' | 'archived';

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const list = useApiQuery('GET /shops/:shopId/services', {
    params: { shopId },
  });
  const [shelf, setShelf] = useState<Shelf>('active');
  const [editing, setEditing] = useState<{ service?: Service } | null>(null);

  const all = list.data?.items ?? [];
  const shelves = {
    active: all.filter(({ archived }) => !archived),
    archived: all.filter(({ archived }) => archived),
  };
  if (shelf === 'archived' && shelves.archived.length === 0) setShelf('active');

  function add(): void {
    setShelf('active');
    setEditing({});
  }

  const toolbar = shelves.archived.length > 0 && (
    <Segmented
      value={shelf}
      onChange={setShelf}
      options={(['active', 'archived'] as const).map((value) => ({
        value,
        label: t(`services.${value}`, { total: shelves[value].length }),
      }))}
    />
  );
  return (
    <Screen
      title={t('services.title')}
      scroll={false}
      toolbar={toolbar}
      footer={<Button label={t('services.add')} icon="plus" onPress={add} />}
    >
      <QueryView query={list} fill>
        {() => (
          <PagedList
            items={shelves[shelf]}
            renderItem={(service) =>
              service.archived ? (
                <ArchivedServiceCard service={service} />
              ) : (
                <ServiceCard
                  service={service}
                  onPress={() => setEditing({ service })}
                />
              )
            }
            empty={
              <Empty
                icon="scissors"
                title={t('services.emptyTitle')}
                message={t('services.emptyMessage')}
              />
            }
            onRefresh={list.refetch}
          />
        )}
      </QueryView>
      {editing && (
        <ServiceSheet
          service={editing.service}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
