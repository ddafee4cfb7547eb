import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Section } from '../../components/section';
import { toast } from '../../components/toast';
import { useConfirm } from '../../components/use-confirm';
import { WriteError } from '../../components/write-error';
import { useApi } from '../../hooks/use-api';
import { useWrite, type Write } from '../../hooks/use-api-mutation';
import type { OwnedShopProps } from './transfer-shop';
import { useRecheck } from './use-recheck';

export function CloseShop({ me, shop }: OwnedShopProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const { recheck, recheckSheet } = useRecheck(me);

  async function askAndClose(): Promise<void> {
    const params = { shopId: shop.id };
    const { cancelledVisits: count } = await api.call(
      'POST /shops/:shopId/close',
      { params, query: { preview: 'true' } },
    );
    const sure = await confirm({
      title: t('account.closing.ask', { shop: shop.name }),
      message: t('account.closing.visits', { count }),
      confirmLabel: t('account.closing.confirm'),
      danger: true,
    });
    if (!sure) return;
    await api.call('POST /shops/:shopId/close', { params });
    toast.success(t('account.closing.done'));
  }

  const close: Write<void, void> = useWrite(askAndClose, {
    onError: (error) => recheck(error, () => close.mutate()),
  });

  return (
    <Section
      title={t('account.closing.title')}
      hint={t('account.closing.hint')}
    >
      <Button
        label={t('account.closing.action')}
        icon="x-circle"
        variant="soft"
        tone="danger"
        busy={close.isPending}
        onPress={() => close.mutate()}
      />
      <WriteError write={close} />
      {recheckSheet}
    </Section>
  );
}
