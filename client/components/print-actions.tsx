import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '../services/services';
import { Button } from './button';
import { Row } from './layout';
import { toast } from './toast';

interface PrintActionsProps {
  /** Makes the document, once it is asked for. */
  page: () => string;
  /** Ends in `.pdf`. */
  fileName: string;
}

export function PrintActions({
  page,
  fileName,
}: PrintActionsProps): ReactElement {
  const { t } = useTranslation();
  const printing = useService('printing');
  const onError = (): void => toast.error(t('print.failed'));
  const print = useMutation({
    mutationFn: () => printing.print(page()),
    onError,
  });
  const share = useMutation({
    mutationFn: () => printing.sharePdf(page(), fileName),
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
