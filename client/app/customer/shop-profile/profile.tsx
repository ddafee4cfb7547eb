import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatAddress } from '@aprumo/domain/format/text';
import { useState, type ReactElement } from 'react';
import { IconRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { ShopContact } from '../appointments/shop-contact';
import { Cover, Gallery } from './gallery';
import { GalleryViewer } from './gallery-viewer';
import { OpenNow } from './open-now';
import { OpeningHours } from './opening-hours';
import { PinMap } from './pin-map';
import { ServiceMenu } from './service-menu';
import { TeamStrip } from './team-strip';

export function Profile({ shop }: { shop: ShopProfile }): ReactElement {
  const [viewed, setViewed] = useState<number>();
  return (
    <>
      <Cover shop={shop} onOpen={setViewed} />
      <Stack gap="xl" padding="gutter">
        <Introduction shop={shop} />
        {shop.gallery.length > 1 && <Gallery shop={shop} onOpen={setViewed} />}
        {shop.services.length > 0 && <ServiceMenu shop={shop} />}
        {shop.barbers.length > 0 && <TeamStrip shop={shop} />}
        <OpeningHours shop={shop} />
        <PinMap shop={shop} />
      </Stack>
      {viewed !== undefined && (
        <GalleryViewer
          shop={shop}
          first={viewed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
}

function Introduction({ shop }: { shop: ShopProfile }): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {shop.name}
        </Text>
        {shop.description ? <Text>{shop.description}</Text> : null}
      </Stack>
      <Stack gap="sm">
        <IconRow icon="map-pin" iconColor="accent">
          {formatAddress(shop)}
        </IconRow>
        <IconRow icon="clock" iconColor="accent">
          <OpenNow state={shop.openNow} />
        </IconRow>
        <ShopContact phone={shop.phone} />
      </Stack>
    </Stack>
  );
}
