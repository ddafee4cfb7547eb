import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from './form-screen';
import { detailsForm } from './forms/details';

export function ShopDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  return <FormScreen title={t('shop.editor.details')} form={detailsForm} />;
}
