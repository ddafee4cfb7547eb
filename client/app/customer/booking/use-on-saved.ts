import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import { useSetMyVisit } from '../../../hooks/use-my-visits';
import { useService } from '../../../services/services';

type OnSaved = (visit: AppointmentWithShop) => void;

/** What booking and rescheduling both do once the server has said yes. */
export function useOnSaved(then: OnSaved): OnSaved {
  const haptics = useService('haptics');
  const setMyVisit = useSetMyVisit();
  return (visit) => {
    haptics.success();
    setMyVisit(visit);
    then(visit);
  };
}
