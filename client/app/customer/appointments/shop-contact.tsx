import { formatPhone } from '@aprumo/domain/format/phone';
import type { ReactElement } from 'react';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { ContactButtons } from '../../visit/contact-buttons';

export function ShopContact({
  phone,
}: {
  phone: string | null;
}): ReactElement | null {
  if (!phone) return null;
  return (
    <Row>
      <Text variant="card" weight="medium" selectable grow>
        {formatPhone(phone)}
      </Text>
      <ContactButtons phone={phone} />
    </Row>
  );
}
