import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Availability } from '@aprumo/domain/api/slots';
import {
  dayToShow,
  whyTimeIsLost,
  type BookableDay,
  type LostTime,
} from '@aprumo/domain/booking-choice';
import { startAt, type Day } from '@aprumo/domain/days';
import { doesAll } from '@aprumo/domain/schedule/workday';
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../hooks/use-api';
import { apiQuery } from '../../../hooks/use-api-query';
import { useNow } from '../../../hooks/use-now';

export const REFRESH_EVERY_MS = 30_000;

export type ShopBarber = ShopProfile['barbers'][number];

/** What Booking opens with. */
export interface Preset {
  barberId?: string;
  date?: Day;
  time?: string;
}

export interface ChosenSlot {
  date: Day;
  time: string;
  start: string;
}

/** Who, which day and what time, checked against what the shop offers now. */
export interface BookingChoice {
  availability: UseQueryResult<Availability>;
  ableBarbers: ShopBarber[];
  /** None: any barber. */
  barber: ShopBarber | undefined;
  /** The barber who was asked for, but has left or does not do these services. */
  droppedBarberId: string | undefined;
  day: BookableDay | undefined;
  slot: ChosenSlot | undefined;
  lost: { time: string; why: LostTime } | undefined;
  chooseBarber: (barberId?: string) => void;
  chooseDay: (date: Day) => void;
  chooseTime: (time: string) => void;
}

interface ChoiceOptions {
  shop: ShopProfile;
  serviceIds: string[];
  preset: Preset;
  /** The visit that is being moved, which never blocks its own move. */
  moving?: AppointmentWithShop;
  /** The write that Confirm sends. */
  write: Pick<UseMutationResult, 'isIdle' | 'error' | 'reset'>;
}

/**
 * Whether a write of this wish may have been saved unseen. Fresh times would
 * then show the customer's own visit as a time that someone else took.
 */
function useMayBeSaved(
  { isIdle, error }: ChoiceOptions['write'],
  wish: string,
): boolean {
  const [unanswered, setUnanswered] = useState<string>();
  const latest = error ? (error.refused ? undefined : wish) : unanswered;
  if (latest !== unanswered) setUnanswered(latest);
  return latest === wish || !(isIdle || error);
}

function useAvailability(
  { shop, serviceIds, moving }: ChoiceOptions,
  barberId: string | undefined,
  frozen: boolean,
): UseQueryResult<Availability> {
  const api = useApi();
  const options = {
    enabled: !frozen && serviceIds.length > 0,
    keepPrevious: serviceIds.length > 0,
    refetchInterval: REFRESH_EVERY_MS,
  };
  return useQuery(
    moving
      ? apiQuery(
          api,
          'GET /appointments/:appointmentId/availability',
          { params: { appointmentId: moving.id }, query: { barberId } },
          options,
        )
      : apiQuery(
          api,
          'GET /shops/:shopId/availability',
          {
            params: { shopId: shop.id },
            query: { serviceIds: serviceIds.join(), barberId },
          },
          options,
        ),
  );
}

export function useBookingChoice(options: ChoiceOptions): BookingChoice {
  const { shop, serviceIds, preset, moving, write } = options;
  const now = useNow();
  const [barberId, setBarberId] = useState(preset.barberId);
  const ableBarbers = shop.barbers.filter(
    (one) => one.id === moving?.barberId || doesAll(one, serviceIds),
  );
  const barber = ableBarbers.find(({ id }) => id === barberId);

  const wish = [...serviceIds, barber?.id].join();
  const [picked, setPicked] = useState({
    date: preset.date,
    time: preset.time,
    wish,
  });
  const mayBeSaved = useMayBeSaved(write, wish);
  const availability = useAvailability(options, barber?.id, mayBeSaved);
  const day = dayToShow(availability.data?.days ?? [], picked.date);
  const time = day?.date === picked.date ? picked.time : undefined;

  let slot: BookingChoice['slot'];
  let lost: BookingChoice['lost'];
  if (day && time && day.times.includes(time)) {
    slot = {
      date: day.date,
      time,
      start: startAt(day.date, time, day.utcOffsetMin),
    };
  } else if (day && time) {
    const wishChanged = wish !== picked.wish;
    lost = { time, why: whyTimeIsLost(day, time, { now, wishChanged }) };
  }

  function pick(date?: Day, newTime?: string): void {
    if (write.error) write.reset();
    setPicked({ date, time: newTime, wish });
  }

  return {
    availability,
    ableBarbers,
    barber,
    droppedBarberId: barber ? undefined : barberId,
    day,
    slot,
    lost,
    chooseBarber(id) {
      if (write.error) write.reset();
      setBarberId(id);
    },
    chooseDay: (date) => pick(date),
    chooseTime: (newTime) => pick(day?.date, newTime),
  };
}
