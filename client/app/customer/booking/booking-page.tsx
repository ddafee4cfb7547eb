import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { totals, type VisitService } from '@aprumo/domain/visit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import type { Write } from '../../../hooks/use-api-mutation';
import { useSignInFirst } from '../../auth/use-sign-in-first';
import { BarberPicker } from './barber-picker';
import { ConfirmBar, ConfirmProblem } from './confirm-bar';
import { useAnchors } from './use-anchors';
import type { BookingChoice, ChosenSlot } from './use-booking-choice';
import { WhenPicker } from './when-picker';

interface BookingPageProps<Input> {
  title: string;
  shop: ShopProfile;
  services: Omit<VisitService, 'serviceId'>[];
  choice: BookingChoice;
  /** The visit that is being repeated or moved. */
  originalVisit?: AppointmentWithShop;
  write: Write<AppointmentWithShop, Input>;
  /** The request for `slot`, or undefined while a field in `children` is invalid. */
  buildInput: (slot: ChosenSlot) => NoInfer<Input> | undefined;
  /** Rendered above the barbers. */
  header: ReactNode;
  fullDayOffer?: ReactNode;
  /** The current start of the visit being moved. Its tile is disabled. */
  heldStart?: string;
  /** Rendered below the times. */
  children?: ReactNode;
}

/** The one scrolling page on which a visit is booked or moved. */
export function BookingPage<Input>({
  title,
  shop,
  services,
  choice,
  originalVisit,
  write,
  buildInput,
  header,
  fullDayOffer,
  heldStart,
  children,
}: BookingPageProps<Input>): ReactElement {
  const { t } = useTranslation();
  const { attach, measure, scrollTo } = useAnchors();
  const { mutateSignedIn, signInSheet } = useSignInFirst(
    t('booking.confirm.signIn'),
  );
  const hasServices = services.length > 0;

  const isSlotTaken = choice.lost?.why === 'slot_taken';
  useEffect(() => {
    if (isSlotTaken) scrollTo('when');
  }, [isSlotTaken, scrollTo]);

  // Naming another person in the details resolves this error.
  const overlapsOwnVisit = write.error?.code === 'customer_overlap';
  const hasDetails = Boolean(children);
  useEffect(() => {
    if (overlapsOwnVisit && hasDetails) scrollTo('details');
  }, [overlapsOwnVisit, hasDetails, scrollTo]);

  function submitBooking(): void {
    if (!choice.slot) return scrollTo('when');
    const input = buildInput(choice.slot);
    if (input) mutateSignedIn(write, input);
    else scrollTo('details');
  }

  return (
    <Screen
      title={title}
      scrollRef={attach}
      footer={
        <>
          <ConfirmProblem write={write} lost={choice.lost} />
          <ConfirmBar
            total={hasServices ? totals(services) : undefined}
            slot={choice.slot}
            utcOffsetMin={shop.utcOffsetMin}
            busy={write.isPending}
            timedOut={write.error?.code === 'timeout'}
            onConfirm={submitBooking}
          />
        </>
      }
    >
      <Stack gap="xl" onLayout={measure('what')}>
        {header}
        <BarberPicker
          team={shop.barbers}
          choice={choice}
          originalVisit={originalVisit}
        />
      </Stack>
      <Stack onLayout={measure('when')}>
        <WhenPicker
          shop={shop}
          choice={choice}
          hasServices={hasServices}
          heldStart={heldStart}
          fullDayOffer={fullDayOffer}
        />
      </Stack>
      {hasDetails && choice.day?.state === 'open' ? (
        <Stack gap="xl">{children}</Stack>
      ) : null}
      {signInSheet}
    </Screen>
  );
}
