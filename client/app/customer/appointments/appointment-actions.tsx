import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { WriteError } from '../../../components/write-error';
import { ShopContact } from './shop-contact';
import { useIsUpcoming } from './use-is-upcoming';
import { useVisitChanges } from './use-visit-changes';

export interface VisitLinks {
  onReschedule: (visit: AppointmentWithShop) => void;
  onRepeat: (visit: AppointmentWithShop) => void;
}

interface AppointmentActionsProps extends VisitLinks {
  visit: AppointmentWithShop;
  /** Quieter, for a card among others. */
  small?: boolean;
}

/** Cancel and Reschedule for a visit to come, and Repetir for any other. */
export function AppointmentActions({
  visit,
  small,
  onReschedule,
  onRepeat,
}: AppointmentActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const changes = useVisitChanges(visit, onReschedule);
  const variant = small ? 'soft' : 'solid';

  if (!useIsUpcoming(visit)) {
    return visit.shop.bookable ? (
      <Button
        label={t('appointments.repeat')}
        icon="repeat"
        variant={variant}
        small={small}
        onPress={() => onRepeat(visit)}
      />
    ) : (
      <Banner tone="neutral" message={t('appointments.shopClosed')} />
    );
  }
  return (
    <>
      <WriteError write={changes.cancellation} />
      <Row gap="sm" wrap>
        <Button
          label={t('common.cancel')}
          variant="outline"
          tone="danger"
          small={small}
          busy={changes.cancellation.isPending}
          onPress={changes.cancel}
          grow
        />
        <Button
          label={t('appointments.reschedule')}
          variant={variant}
          small={small}
          onPress={changes.reschedule}
          grow
        />
      </Row>
      {changes.tooLateTo && (
        <Sheet
          title={t('appointments.tooLate.title')}
          subtitle={visit.shop.name}
          onClose={changes.dismiss}
        >
          <Banner
            tone="warning"
            icon="clock"
            message={t(
              changes.tooLateTo === 'move'
                ? 'appointments.tooLate.move'
                : 'booking.errors.cancel_deadline_passed',
            )}
          />
          <ShopContact phone={visit.shop.phone} />
        </Sheet>
      )}
    </>
  );
}
