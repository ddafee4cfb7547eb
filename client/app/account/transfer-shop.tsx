import type { Me, Workplace } from '@aprumo/domain/api/auth';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { formatDayMonth } from '@aprumo/domain/format/days';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/avatar';
import { Banner } from '../../components/banner';
import { ListRow, RowGroup } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { Section } from '../../components/section';
import { useConfirm } from '../../components/use-confirm';
import { WriteError } from '../../components/write-error';
import { useApiMutation, type ApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useMe } from '../../hooks/use-me';
import { useRecheck } from './use-recheck';

const ANSWER_POLL_MS = 5000;

export interface OwnedShopProps {
  me: Me;
  shop: Workplace;
}

function ChooseHeir({ me, shop }: OwnedShopProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { recheck, recheckSheet } = useRecheck(me);
  const params = { shopId: shop.id };
  const team = useApiQuery('GET /shops/:shopId/barbers', { params });
  const offer: ApiMutation<'PUT /shops/:shopId/transfer'> = useApiMutation(
    'PUT /shops/:shopId/transfer',
    {
      onError: (error, input) => recheck(error, () => offer.mutate(input)),
    },
  );

  async function choose({ id, displayName }: TeamBarber): Promise<void> {
    const sure = await confirm({
      title: t('account.transfer.ask', { name: displayName }),
      message: t('account.transfer.askMessage'),
      confirmLabel: t('account.transfer.confirm'),
    });
    if (sure) offer.mutate({ params, body: { barberId: id } });
  }

  return (
    <>
      <QueryView query={team}>
        {({ items }) => {
          const heirs = items.filter(
            ({ active, isOwner }) => active && !isOwner,
          );
          if (heirs.length === 0) {
            return (
              <Banner tone="neutral" message={t('account.transfer.nobody')} />
            );
          }
          return (
            <RowGroup>
              {heirs.map((barber) => (
                <ListRow
                  key={barber.id}
                  left={
                    <Avatar
                      name={barber.displayName}
                      photo={barber.photo}
                      size={36}
                    />
                  }
                  title={barber.displayName}
                  disabled={offer.isPending}
                  onPress={() => choose(barber)}
                />
              ))}
            </RowGroup>
          );
        }}
      </QueryView>
      <WriteError write={offer} />
      {recheckSheet}
    </>
  );
}

export function TransferShop(props: OwnedShopProps): ReactElement {
  const { t } = useTranslation();
  const input = { params: { shopId: props.shop.id } };
  const transfer = useApiQuery('GET /shops/:shopId/transfer', input, {
    refetchInterval: ANSWER_POLL_MS,
  });
  const withdraw = useApiMutation('DELETE /shops/:shopId/transfer');

  // An offer that is gone may have been accepted, and the shop with it.
  const { refetch: rereadMe } = useMe();
  const waiting = Boolean(transfer.data?.offer) && !transfer.isError;
  useEffect(() => {
    if (!waiting) void rereadMe();
  }, [waiting, rereadMe]);

  return (
    <Section
      title={t('account.transfer.title')}
      hint={t('account.transfer.hint')}
    >
      <QueryView query={transfer}>
        {({ offer }) =>
          offer ? (
            <Banner
              icon="clock"
              title={t('account.transfer.waiting', { name: offer.barberName })}
              message={t('account.transfer.waitingMessage', {
                day: formatDayMonth(offer.expiresOn),
              })}
              action={{
                label: t('account.transfer.withdraw'),
                busy: withdraw.isPending,
                onPress: () => withdraw.mutate(input),
              }}
            />
          ) : (
            <ChooseHeir {...props} />
          )
        }
      </QueryView>
      <WriteError write={withdraw} />
    </Section>
  );
}
