import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { ShopContact } from '../appointments/shop-contact';

interface ContactShopScreenProps {
  shop: ShopProfile;
  title: string;
  message: string;
}

/** Replaces the form when the customer cannot book or reschedule online. */
export function ContactShopScreen({
  shop,
  title,
  message,
}: ContactShopScreenProps): ReactElement {
  return (
    <Screen title={shop.name} footer={<ShopContact phone={shop.phone} />}>
      <Empty icon="calendar" title={title} message={message} />
    </Screen>
  );
}
