import type { Workplace } from '@aprumo/domain/api/auth';
import { formatDayMonth } from '@aprumo/domain/format/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { toast } from '../../components/toast';
import { WriteError } from '../../components/write-error';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { nav } from '../navigation/nav';

/** Shown to the barber whom the owner has offered the shop. */
export function TransferOffer({
  shop,
}: {
  shop: Workplace;
}): ReactElement | null {
  const { t } = useTranslation();
  const input = { params: { shopId: shop.id } };
  const offer = useApiQuery('GET /shops/:shopId/transfer', input).data?.offer;
  const decline = useApiMutation('DELETE /shops/:shopId/transfer');
  const accept = useApiMutation('POST /shops/:shopId/transfer/accept', {
    onSuccess() {
      toast.success(t('account.transfer.accepted'));
      nav.restart('owner');
    },
  });

  if (!offer) return null;
  return (
    <Card tone="shop">
      <Text variant="section">{t('account.transfer.offer')}</Text>
      <Text>
        {t('account.transfer.offerMessage', {
          shop: shop.name,
          day: formatDayMonth(offer.expiresOn),
        })}
      </Text>
      <WriteError write={accept} />
      <WriteError write={decline} />
      <Row>
        <Button
          label={t('account.transfer.decline')}
          variant="outline"
          tone="neutral"
          small
          grow
          busy={decline.isPending}
          onPress={() => decline.mutate(input)}
        />
        <Button
          label={t('account.transfer.accept')}
          tone="shop"
          small
          grow
          busy={accept.isPending}
          onPress={() => accept.mutate(input)}
        />
      </Row>
    </Card>
  );
}
