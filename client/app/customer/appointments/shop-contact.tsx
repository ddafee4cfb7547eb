import { formatPhone } from '@aprumo/domain/format/phone';
import type { ReactElement } from 'react';
import { Button } from '../../../components/button';
import { IconRow } from '../../../components/detail-rows';
import { Row, Stack } from '../../../components/layout';
import { useContactActions } from '../../visit/contact-buttons';

export function ShopContact({
  phone,
}: {
  phone: string | null;
}): ReactElement | null {
  const actions = useContactActions(phone ?? '');
  if (!phone) return null;
  return (
    <Stack>
      <IconRow icon="phone" iconColor="accent">
        {formatPhone(phone)}
      </IconRow>
      <Row gap="sm" wrap>
        {actions.map((action) => (
          <Button key={action.icon} variant="outline" small grow {...action} />
        ))}
      </Row>
    </Stack>
  );
}
