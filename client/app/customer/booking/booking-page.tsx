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
  earlier?: AppointmentWithShop;
  write: Write<AppointmentWithShop, Input>;
  /** What Confirm sends; nothing while a field among `children` is missing. */
  inputFor: (slot: ChosenSlot) => NoInfer<Input> | undefined;
  /** Comes before the barbers. */
  opening: ReactNode;
  fullDayOffer?: ReactNode;
  /** The customer's own start, which there is no point in choosing. */
  heldStart?: string;
  /** Comes after the times. */
  children?: ReactNode;
}

/** The one scrolling page on which a visit is booked or moved. */
export function BookingPage<Input>({
  title,
  shop,
  services,
  choice,
  earlier,
  write,
  inputFor,
  opening,
  fullDayOffer,
  heldStart,
  children,
}: BookingPageProps<Input>): ReactElement {
  const { t } = useTranslation();
  const { attach, measure, scrollTo } = useAnchors();
  const { signInFirst, signInSheet } = useSignInFirst(
    t('booking.confirm.signIn'),
  );
  const hasServices = services.length > 0;

  const taken = choice.lost?.why === 'slot_taken';
  useEffect(() => {
    if (taken) scrollTo('when');
  }, [taken, scrollTo]);

  /** A sign-in that turns out to have lapsed is asked for again, in place. */
  function send(input: Input): void {
    signInFirst(() =>
      write.mutate(input, {
        onError: ({ status }) => status === 401 && send(input),
      }),
    );
  }

  function confirm(): void {
    if (!choice.slot) return scrollTo('when');
    const input = inputFor(choice.slot);
    if (input) send(input);
    else scrollTo('details');
  }

  return (
    <Screen
      title={title}
      scrollRef={attach}
      footer={
        <>
          <ConfirmProblem write={write} lost={choice.lost} onRetry={confirm} />
          <ConfirmBar
            total={hasServices ? totals(services) : undefined}
            slot={choice.slot}
            utcOffsetMin={shop.utcOffsetMin}
            busy={write.isPending}
            onConfirm={confirm}
          />
        </>
      }
    >
      <Stack gap="xl" onLayout={measure('what')}>
        {opening}
        <BarberPicker team={shop.barbers} choice={choice} earlier={earlier} />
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
      {children && choice.day?.state === 'open' ? (
        <Stack gap="xl">{children}</Stack>
      ) : null}
      {signInSheet}
    </Screen>
  );
}
