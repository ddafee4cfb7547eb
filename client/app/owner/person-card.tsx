import type { Photo } from '@aprumo/domain/api/fields';
import { formatPhone } from '@aprumo/domain/format/phone';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../../components/avatar';
import { Card } from '../../components/card';
import { Divider, Row, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { ContactButtons } from '../visit/contact-buttons';

interface PersonCardProps {
  name: string;
  photo?: Photo | null;
  phone: string | null;
  /** Goes under the name. */
  children: ReactNode;
}

/** The head of a barber's or a client's page. */
export function PersonCard({
  name,
  photo,
  phone,
  children,
}: PersonCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <Avatar name={name} photo={photo} size={56} />
        <Stack gap="xs" grow>
          <Text variant="section" role="heading" aria-level={2}>
            {name}
          </Text>
          {children}
        </Stack>
      </Row>
      {phone ? (
        <>
          <Divider />
          <Row gap="sm">
            <Text variant="lead" selectable grow>
              {formatPhone(phone)}
            </Text>
            <ContactButtons phone={phone} />
          </Row>
        </>
      ) : null}
    </Card>
  );
}
