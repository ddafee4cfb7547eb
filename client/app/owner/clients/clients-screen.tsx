import type { Client } from '@aprumo/domain/api/clients';
import { formatDate } from '@aprumo/domain/format/days';
import { formatPhone } from '@aprumo/domain/format/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Row, Stack } from '../../../components/layout';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { SearchField } from '../../../components/search-field';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useSettled } from '../../../hooks/use-settled';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';

function ClientCard({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { id, name, phone, visits, noShows, lastVisitOn } = client;
  const day = lastVisitOn ?? client.nextVisitOn;
  return (
    <Card padding="md" onPress={() => nav.go('Client', { clientId: id })}>
      <Row>
        <Avatar
          name={name}
          tone={client.kind === 'deleted' ? 'neutral' : 'accent'}
        />
        <Stack gap="xxs" grow>
          <Text variant="card" numberOfLines={1}>
            {name}
          </Text>
          {phone ? <Text color="secondary">{formatPhone(phone)}</Text> : null}
          {day ? (
            <Text variant="caption" weight="regular">
              {t(lastVisitOn ? 'clients.lastOn' : 'clients.nextOn', {
                day: formatDate(day),
              })}
            </Text>
          ) : null}
        </Stack>
        <Stack gap="xxs" align="flex-end">
          <Text variant="caption" weight="semibold" color="accent" tabular>
            {t('clients.visits', { count: visits })}
          </Text>
          {noShows > 0 && (
            <Text variant="caption" weight="semibold" color="danger" tabular>
              {t('clients.noShows', { count: noShows })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const clients = usePagedQuery(
    'GET /shops/:shopId/clients',
    { params, query: { q } },
    { keepPrevious: true },
  );

  const empty = q ? (
    <Empty
      icon="search"
      title={t('clients.noMatch')}
      message={t('clients.noMatchHint')}
      action={{ label: t('clients.clearSearch'), onPress: () => setTyped('') }}
    />
  ) : (
    <Empty
      icon="users"
      title={t('clients.empty')}
      message={t('clients.emptyHint')}
      action={{
        label: t('home.actions.walkIn'),
        onPress: () => nav.go('Agenda', { walkIn: true }),
      }}
    />
  );
  return (
    <Screen
      title={t('clients.title')}
      scroll={false}
      toolbar={
        <SearchField
          label={t('clients.search')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <QueryView query={clients} fill>
        {(items) => (
          <PagedList
            items={items}
            gap="sm"
            empty={empty}
            renderItem={(client) => <ClientCard client={client} />}
            {...clients.paging}
          />
        )}
      </QueryView>
    </Screen>
  );
}
