import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Availability } from '@aprumo/domain/api/slots';
import {
  dayToShow,
  getLostTimeReason,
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
  /** The selection before validation against `availability`. */
  requested: Preset;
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
  write: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error' | 'reset'>;
}

/**
 * Whether the server may hold a visit sent for `filterKey`. A refetch would then
 * report the customer's own slot as taken.
 */
function useIsPossiblySaved(
  { isPending, isSuccess, error }: ChoiceOptions['write'],
  filterKey: string,
): boolean {
  // State, because editing the form resets `error`.
  const [unansweredKey, setUnansweredKey] = useState<string>();
  if (error) {
    const nextKey = error.refused ? undefined : filterKey;
    if (nextKey !== unansweredKey) setUnansweredKey(nextKey);
  }
  return isPending || isSuccess || unansweredKey === filterKey;
}

function useAvailability(
  { shop, serviceIds, moving }: ChoiceOptions,
  barberId: string | undefined,
  isPaused: boolean,
): UseQueryResult<Availability> {
  const api = useApi();
  const options = {
    enabled: !isPaused && serviceIds.length > 0,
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
    (member) => member.id === moving?.barberId || doesAll(member, serviceIds),
  );
  const barber = ableBarbers.find(({ id }) => id === barberId);

  const filterKey = [...serviceIds, barber?.id].join();
  const [selection, setSelection] = useState({
    date: preset.date,
    time: preset.time,
    filterKey,
  });
  const isPossiblySaved = useIsPossiblySaved(write, filterKey);
  const availability = useAvailability(options, barber?.id, isPossiblySaved);
  const day = dayToShow(availability.data?.days ?? [], selection.date);
  const time = day?.date === selection.date ? selection.time : undefined;

  let slot: BookingChoice['slot'];
  let lost: BookingChoice['lost'];
  if (day && time && day.times.includes(time)) {
    slot = {
      date: day.date,
      time,
      start: startAt(day.date, time, day.utcOffsetMin),
    };
  } else if (day && time) {
    const filterChanged = filterKey !== selection.filterKey;
    lost = { time, why: getLostTimeReason(day, time, { now, filterChanged }) };
  }

  function selectSlot(date?: Day, newTime?: string): void {
    if (write.error) write.reset();
    setSelection({ date, time: newTime, filterKey });
  }

  return {
    requested: { barberId, date: selection.date, time: selection.time },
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
    chooseDay: (date) => selectSlot(date),
    chooseTime: (newTime) => selectSlot(day?.date, newTime),
  };
}
