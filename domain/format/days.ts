import { daysBetween, weekdayOf, type Day } from '../days';

const WEEKDAYS = [
  'domingo',
  'segunda',
  'terça',
  'quarta',
  'quinta',
  'sexta',
  'sábado',
];

const MONTHS = [
  'janeiro',
  'fevereiro',
  'março',
  'abril',
  'maio',
  'junho',
  'julho',
  'agosto',
  'setembro',
  'outubro',
  'novembro',
  'dezembro',
];

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'ontem',
  0: 'hoje',
  1: 'amanhã',
};

/** 0 gives `domingo`. */
export const weekdayName = (weekday: number): string => WEEKDAYS[weekday] ?? '';

/** 6 gives `sáb`. */
export const weekdayShort = (weekday: number): string =>
  weekdayName(weekday).slice(0, 3);

/** `março`; `YYYY-MM` is enough. */
export const monthName = (day: Day): string =>
  MONTHS[Number(day.slice(5, 7)) - 1] ?? '';

/** `mar` */
export const monthShort = (day: Day): string => monthName(day).slice(0, 3);

export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));

const yearOf = (day: Day): string => day.slice(0, 4);

/** `31/03` */
export const formatShortDate = (day: Day): string =>
  `${day.slice(8, 10)}/${day.slice(5, 7)}`;

/** `31/03/2027` */
export const formatDate = (day: Day): string =>
  `${formatShortDate(day)}/${yearOf(day)}`;

/** `31 de março` */
export const formatDayMonth = (day: Day): string =>
  `${dayOfMonth(day)} de ${monthName(day)}`;

/** `março de 2027` */
export const formatMonth = (day: Day): string =>
  `${monthName(day)} de ${yearOf(day)}`;

/** `quarta, 31 de março` */
export const formatLongDay = (day: Day): string =>
  `${weekdayName(weekdayOf(day))}, ${formatDayMonth(day)}`;

/** `qua, 31 mar` */
export const formatShortDay = (day: Day): string =>
  `${weekdayShort(weekdayOf(day))}, ${dayOfMonth(day)} ${monthShort(day)}`;

/** `hoje`, `amanhã`, or else `qua, 31 mar` */
export const formatNearDay = (day: Day, today: Day): string =>
  NEAR_DAYS[daysBetween(today, day)] ?? formatShortDay(day);

/** `hoje, 31 de março`, `sexta, 2 de abril`, with the year when it is another. */
export function formatRelativeDay(day: Day, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day)];
  if (near) return `${near}, ${formatDayMonth(day)}`;
  const year = yearOf(day) === yearOf(today) ? '' : ` de ${yearOf(day)}`;
  return formatLongDay(day) + year;
}

/** `1 a 15 de março de 2027`, naming once what both ends share. */
export function formatPeriod(from: Day, to: Day): string {
  const whole = (day: Day): string =>
    `${dayOfMonth(day)} de ${formatMonth(day)}`;
  if (from === to) return whole(to);
  if (yearOf(from) !== yearOf(to)) return `${whole(from)} a ${whole(to)}`;
  const start =
    monthName(from) === monthName(to) ? dayOfMonth(from) : formatDayMonth(from);
  return `${start} a ${whole(to)}`;
}
