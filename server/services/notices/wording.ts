import type { Day } from '@aprumo/domain/days';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import type { NoticeFacts } from '@aprumo/domain/notices';
import { dayAt } from '@aprumo/domain/zone';
import type { Visit } from '../../models/appointments';
import type { StoredNotice } from '../../models/notices';
import type { Shop } from '../../models/shops';
import { customerNameOf } from '../appointments/views';
import { texts, type NoticeText } from './texts';

/** A notice with what it names, as that is now. */
export interface NamedNotice {
  notice: Pick<StoredNotice, 'kind' | 'audience'> & {
    facts?: NoticeFacts | null;
  };
  shop: Pick<Shop, 'name' | 'timezone'>;
  visit: Visit | null;
  barberName: string | null;
  accountName: string | null;
}

function servicesOf({ services, guestName }: Visit): string {
  const names = formatList(services.map(({ name }) => name));
  return guestName ? `${names} para ${guestName}` : names;
}

/** "Hoje" and "amanhã" count from `readAt`, on the shop's wall. */
export function wordNotice(
  { notice, shop, visit, barberName, accountName }: NamedNotice,
  readAt: Date,
): NoticeText {
  const facts = notice.facts ?? {};
  const day = (date?: Day): string =>
    date ? formatRelativeDay(date, dayAt(shop.timezone, readAt)) : '';
  return texts[notice.kind]({
    toCustomer: notice.audience === 'customer',
    shop: shop.name,
    barber: barberName ?? '',
    customer: visit ? customerNameOf(visit, accountName) : '',
    services: visit ? servicesOf(visit) : '',
    day: day(facts.date),
    when: `${day(facts.date)}, às ${facts.time}`,
    previously: `${day(facts.previousDate)}, às ${facts.previousTime}`,
    amount: formatMoney(facts.amountCents ?? 0),
  });
}
