import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Screen } from '../../../components/screen';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useDraft } from '../../../hooks/use-draft';
import { useProblems } from '../../../hooks/use-problems';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useSetShopSetup } from '../../../hooks/use-shop-setup';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import type { ShopForm } from './forms/shop-form';
import { WithShop } from './with-shop';

interface FormScreenProps<Values> {
  title: string;
  form: ShopForm<Values>;
}

function Form<Values extends object>({
  title,
  form,
  shop,
}: FormScreenProps<Values> & { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  const setShop = useSetShopSetup();
  const { draft, change, dirty } = useDraft(form.valuesOf(shop));
  const save = useScheduleWrite('PATCH /shops/:shopId', {
    onSuccess(reply) {
      setShop(reply);
      toast.success(t('common.saved'));
    },
  });
  const { errorOf, submit } = useProblems(save.fieldError);

  // Leaves in an effect, by when the guard has seen that nothing is unsaved.
  const saved = Boolean(save.data);
  useLeaveGuard(dirty && !saved);
  useEffect(() => {
    if (saved) nav.back();
  }, [saved]);

  const footer = (
    <>
      <WriteError write={save} fields={form.paths} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={() =>
          submit(form.read(draft), (body) =>
            save.mutate({ params: { shopId: shop.id }, body }),
          )
        }
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <form.Fields draft={draft} change={change} errorOf={errorOf} />
    </Screen>
  );
}

/** Edits one part of a published shop's profile. */
export function FormScreen<Values extends object>(
  props: FormScreenProps<Values>,
): ReactElement {
  return (
    <WithShop shopId={useWorkplace().shopId} title={props.title}>
      {(shop) => <Form shop={shop} {...props} />}
    </WithShop>
  );
}
