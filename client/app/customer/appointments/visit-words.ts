import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import { brazilianClocks } from '@aprumo/domain/brazilian-zones';
import type { Day } from '@aprumo/domain/days';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import { t } from 'i18next';
import { useShopClock } from '../../../hooks/use-now';
import { serverNow } from '../../../services/clock';
import { serviceNames } from '../../visit/visit-look';

/** The name of the zone at `utcOffsetMin`, unless the device has that offset. */
export function getZoneNameIfDifferent(
  utcOffsetMin: number,
): string | undefined {
  if (utcOffsetMin === -serverNow().getTimezoneOffset()) return undefined;
  return brazilianClocks.find((zone) => zone.utcOffsetMin === utcOffsetMin)
    ?.name;
}

/** Appends "(horário de Manaus)" to `text` when the device is in another zone. */
export function appendZoneName(text: string, utcOffsetMin: number): string {
  const name = getZoneNameIfDifferent(utcOffsetMin);
  return name ? t('booking.withZone', { text, name }) : text;
}

export const servicesWithBarber = (visit: AppointmentWithShop): string =>
  t(
    visit.guestName
      ? 'appointments.forGuestWithBarber'
      : 'appointments.withBarber',
    {
      guest: visit.guestName ?? '',
      services: serviceNames(visit),
      barber: visit.barberName,
    },
  );

export interface VisitDay {
  date: Day;
  shop: { utcOffsetMin: number };
}

/** `amanhã, 2 de março`, counted on the shop's wall. */
export function useVisitDay({ date, shop }: VisitDay): string {
  return formatRelativeDay(date, useShopClock(shop.utcOffsetMin).today);
}

export function useDayAndTime(visit: AppointmentWithShop): string {
  return t('booking.dayAndTime', {
    day: capitalize(useVisitDay(visit)),
    time: visit.time,
  });
}
