import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Text } from '../../../components/text';

interface ShopHeadingProps {
  shop: Pick<ShopProfile, 'id' | 'name' | 'cover'>;
  subtitle: string;
  /** A third line, such as a badge and a price. */
  children?: ReactNode;
}

export function ShopHeading({
  shop,
  subtitle,
  children,
}: ShopHeadingProps): ReactElement {
  return (
    <Row align={children ? 'flex-start' : 'center'}>
      <Photo photo={shop.cover} seed={shop.id} size={children ? 72 : 52} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="card" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text color="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}
