import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordError } from '../locales/wording';
import { ApiError } from '../services/api/api-error';
import { useService } from '../services/services';
import { Button } from './button';
import { Row } from './layout';
import { toast } from './toast';

interface PrintActionsProps {
  /** Makes the document, once it is asked for. */
  page: () => string | Promise<string>;
  /** Ends in `.pdf`. */
  fileName: string;
}

export function PrintActions({
  page,
  fileName,
}: PrintActionsProps): ReactElement {
  const { t } = useTranslation();
  const printing = useService('printing');
  const onError = (error: unknown): void =>
    toast.error(
      error instanceof ApiError ? wordError(error) : t('print.failed'),
    );
  const print = useMutation({
    mutationFn: async () => printing.print(await page()),
    onError,
  });
  const share = useMutation({
    mutationFn: async () => printing.sharePdf(await page(), fileName),
    onError,
  });
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('print.print')}
        icon="printer"
        variant="outline"
        small
        grow
        busy={print.isPending}
        onPress={() => print.mutate()}
      />
      <Button
        label={t('print.share')}
        icon="share-2"
        small
        grow
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Row>
  );
}
