import type { ShopProfile } from '@aprumo/domain/api/shops';
import { missingToPublish, setupParts } from '@aprumo/domain/shop-setup';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/states';
import { useMe } from '../../../hooks/use-me';
import { nav } from '../../navigation/nav';
import { addressForm } from '../shop/forms/address';
import { nameForm, phoneForm } from '../shop/forms/details';
import { hoursForm } from '../shop/forms/hours';
import { WithShop } from '../shop/with-shop';
import { FormStep } from './form-step';
import { ServicesStep } from './services-step';

/** Starts at the first part that the draft lacks. */
function Steps({ shop }: { shop: ShopProfile }): ReactElement {
  const [part, setPart] = useState(missingToPublish(shop)[0] ?? 'services');
  const stepBy = (steps: number): (() => void) | undefined => {
    const other = setupParts[setupParts.indexOf(part) + steps];
    return other && (() => setPart(other));
  };
  const step = { shop, part, onBack: stepBy(-1), onNext: stepBy(1) };
  return {
    name: <FormStep key={part} form={nameForm} {...step} />,
    address: <FormStep key={part} form={addressForm} {...step} />,
    phone: <FormStep key={part} form={phoneForm} {...step} />,
    hours: <FormStep key={part} form={hoursForm} {...step} />,
    services: <ServicesStep {...step} />,
  }[part];
}

export function WizardScreen(): ReactElement {
  const { t } = useTranslation();
  const owned = useMe().data?.ownedShop;
  const published = owned?.published;
  useEffect(() => {
    if (published) nav.restart('owner');
  }, [published]);

  if (published) return <Loading />;
  if (!owned) return <FormStep part="name" form={nameForm} />;
  return (
    <WithShop shopId={owned.id} title={t('wizard.title')}>
      {(shop) => <Steps shop={shop} />}
    </WithShop>
  );
}
