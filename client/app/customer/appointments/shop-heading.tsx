import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Text } from '../../../components/text';

interface ShopHeadingProps {
  shop: Pick<ShopProfile, 'id' | 'name' | 'cover'>;
  subtitle: string;
}

export function ShopHeading({
  shop,
  subtitle,
}: ShopHeadingProps): ReactElement {
  return (
    <Row>
      <Photo photo={shop.cover} seed={shop.id} size={52} />
      <Stack gap="xxs" grow>
        <Text variant="card" numberOfLines={2}>
          {shop.name}
        </Text>
        <Text color="secondary" numberOfLines={3}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
