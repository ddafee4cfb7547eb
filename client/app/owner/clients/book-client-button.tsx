import type { Client } from '@aprumo/domain/api/clients';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { useAgenda } from '../../../hooks/use-agenda';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useDefaultSlot } from '../../agenda/use-default-slot';
import { WalkInSheet } from '../../agenda/walk-in-sheet';
import type { Slot } from '../../visit/use-slot-draft';

/** Opens the walk-in form with the name and phone of `client` filled in. */
export function BookClientButton({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const defaultSlot = useDefaultSlot(useAgenda(today).data);
  const [slot, setSlot] = useState<Slot | null>(null);
  return (
    <>
      <Button
        label={t('agenda.walkIn.title')}
        icon="plus"
        disabled={!defaultSlot}
        onPress={() => setSlot(defaultSlot)}
      />
      {slot && (
        <WalkInSheet
          initialSlot={slot}
          client={client}
          onClose={() => setSlot(null)}
        />
      )}
    </>
  );
}
