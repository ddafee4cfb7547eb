import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import { WriteError } from '../../../components/write-error';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';

const REASSIGN = 'POST /shops/:shopId/flagged-visits/reassign';

/** Says how many flagged visits fit, reassigns them, and says how many are left. */
export function ReassignAllButton(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const params = { shopId: useWorkplace().shopId };

  const reassign = useWrite(
    async () => {
      const plan = await api.call(REASSIGN, {
        params,
        query: { preview: 'true' },
      });
      if (plan.reassigned === 0) return plan;
      const agreed = await confirm({
        title: t('home.flagged.allTitle', { count: plan.reassigned }),
        message: t('home.flagged.allMessage'),
        confirmLabel: t('home.flagged.allConfirm'),
      });
      return agreed ? api.call(REASSIGN, { params }) : null;
    },
    {
      onSuccess(result) {
        if (!result) return;
        const title = t('home.flagged.done', { count: result.reassigned });
        const count = result.leftIds.length;
        if (count === 0) return toast.success(title);
        void confirm({
          title,
          message: t('home.flagged.left', { count }),
          confirmLabel: t('common.ok'),
          cancelLabel: null,
        });
      },
    },
  );

  return (
    <>
      <WriteError write={reassign} />
      <Button
        label={t('home.flagged.all')}
        icon="shuffle"
        busy={reassign.isPending}
        onPress={() => reassign.mutate()}
      />
    </>
  );
}
