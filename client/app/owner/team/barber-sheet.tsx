import type { TeamBarber } from '@aprumo/domain/api/team';
import type { Sent } from '@aprumo/domain/api/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useDraft } from '../../../hooks/use-draft';
import type { ErrorOf } from '../../../hooks/use-problems';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useWorkplace } from '../../../hooks/use-workplace';

const UPDATE = 'PATCH /shops/:shopId/barbers/:barberId';

export interface EditingBarber {
  barber: TeamBarber;
  onClose: () => void;
}

interface BarberSheetProps<Values> extends EditingBarber {
  title: string;
  initial: Values;
  children: (
    draft: Values,
    change: (some: Partial<Values>) => void,
    fieldError: ErrorOf,
  ) => ReactNode;
}

/** A sheet that edits some of a barber's fields and saves them. */
export function BarberSheet<Values extends Sent<typeof UPDATE, 'body'>>({
  barber,
  title,
  initial,
  onClose,
  children,
}: BarberSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { draft, change, dirty } = useDraft(initial);
  const params = { shopId: useWorkplace().shopId, barberId: barber.id };
  const save = useScheduleWrite(UPDATE, {
    onSuccess() {
      toast.success(t('common.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      subtitle={barber.displayName}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <WriteError write={save} fields={Object.keys(draft)} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={() => save.mutate({ params, body: draft })}
          />
        </>
      }
    >
      {children(draft, change, save.fieldError)}
    </Sheet>
  );
}
