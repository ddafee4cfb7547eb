import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from './form-screen';
import { addressForm } from './forms/address';

export function ShopAddressScreen(): ReactElement {
  const { t } = useTranslation();
  return <FormScreen title={t('shop.editor.address')} form={addressForm} />;
}
