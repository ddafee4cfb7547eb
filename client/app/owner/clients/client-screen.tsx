import type { Client } from '@aprumo/domain/api/clients';
import type { Day } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import { formatCount } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../../components/figure-tile';
import { Grid, Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { useApiQuery, usePagedQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import type { ScreenProps } from '../../navigation/routes';
import { PersonCard } from '../person-card';
import { VisitList } from '../visit-list';
import { BookClientButton } from './book-client-button';

const dateOrDash = (day: Day | null): string => (day ? formatDate(day) : '–');

function Summary({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xl">
      <Stack>
        <PersonCard name={client.name} phone={client.phone}>
          <Text color="secondary">{t(`clients.kind.${client.kind}`)}</Text>
        </PersonCard>
        <Grid>
          <FigureTile
            icon="scissors"
            label={t('clients.figures.visits')}
            value={formatCount(client.visits)}
          />
          <FigureTile
            icon="user-x"
            tone="danger"
            label={t('clients.figures.noShows')}
            value={formatCount(client.noShows)}
          />
          <FigureTile
            icon="clock"
            tone="completed"
            label={t('clients.figures.last')}
            value={dateOrDash(client.lastVisitOn)}
          />
          <FigureTile
            icon="calendar"
            tone="customer"
            label={t('clients.figures.next')}
            value={dateOrDash(client.nextVisitOn)}
          />
        </Grid>
      </Stack>
      <Text variant="section" role="heading" aria-level={2}>
        {t('clients.history')}
      </Text>
    </Stack>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>): ReactElement {
  const { t } = useTranslation();
  const params = {
    shopId: useWorkplace().shopId,
    clientId: route.params.clientId,
  };
  const client = useApiQuery('GET /shops/:shopId/clients/:clientId', {
    params,
  });
  const history = usePagedQuery('GET /shops/:shopId/clients/:clientId/visits', {
    params,
  });
  // A booking made by staff never links to a customer's account.
  const footer = client.data?.kind === 'walk_in' && (
    <BookClientButton client={client.data} />
  );
  return (
    <Screen title={t('clients.one')} scroll={false} footer={footer}>
      <QueryView query={client} fill>
        {(data) => (
          <VisitList
            query={history}
            hideCustomer
            header={<Summary client={data} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
