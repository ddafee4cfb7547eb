import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from './form-screen';
import { hoursAndZoneForm } from './forms/hours';

export function ShopHoursScreen(): ReactElement {
  const { t } = useTranslation();
  return <FormScreen title={t('shop.editor.hours')} form={hoursAndZoneForm} />;
}
