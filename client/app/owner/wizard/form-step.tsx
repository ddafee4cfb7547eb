import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { SetupPart } from '@aprumo/domain/shop-setup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { WriteError } from '../../../components/write-error';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useDraft } from '../../../hooks/use-draft';
import { useMe } from '../../../hooks/use-me';
import { useProblems } from '../../../hooks/use-problems';
import { useSetShopSetup } from '../../../hooks/use-shop-setup';
import type { ShopChanges, ShopForm } from '../shop/forms/shop-form';
import { StepFrame } from './step-frame';

interface FormStepProps<Values> {
  part: SetupPart;
  form: ShopForm<Values>;
  /** Left out until the first step has created the draft. */
  shop?: ShopProfile;
  onBack?: () => void;
  onNext?: () => void;
}

/** A step that saves its part of the draft before going on. */
export function FormStep<Values extends object>({
  part,
  form,
  shop,
  onBack,
  onNext,
}: FormStepProps<Values>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const me = useMe();
  const setShop = useSetShopSetup();
  const { draft, change, dirty } = useDraft(form.valuesOf(shop));
  const save = useWrite(
    async (body: ShopChanges) => {
      if (shop) {
        setShop(
          await api.call('PATCH /shops/:shopId', {
            params: { shopId: shop.id },
            body,
          }),
        );
      } else {
        setShop(
          await api.call('POST /shops', { body: { name: body.name ?? '' } }),
        );
        // The wizard moves on when the account shows its draft.
        await me.refetch();
      }
    },
    { onSuccess: onNext },
  );
  const { errorOf, submit } = useProblems(save.fieldError);

  const submitStep = (): void => submit(form.read(draft), save.mutate);

  const footer = (
    <>
      <WriteError write={save} fields={form.paths} />
      <Button
        label={t('wizard.next')}
        busy={save.isPending}
        onPress={submitStep}
      />
    </>
  );
  return (
    <StepFrame part={part} dirty={dirty} onBack={onBack} footer={footer}>
      <form.Fields
        draft={draft}
        change={change}
        errorOf={errorOf}
        onSubmit={submitStep}
      />
    </StepFrame>
  );
}
