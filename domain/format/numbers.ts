// Keeps a figure and its unit on one line.
const NBSP = '\u00a0';

/** `12.345` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `1.234,56`, as a money field holds it. */
export function formatAmount(cents: number): string {
  const size = Math.abs(cents);
  const reais = formatCount(Math.floor(size / 100));
  return `${cents < 0 ? '-' : ''}${reais},${String(size % 100).padStart(2, '0')}`;
}

/** `R$ 1.234,56`, `-R$ 20,00` */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}R$${NBSP}${formatAmount(Math.abs(cents))}`;
}

/** At most `places` decimals, without trailing zeros: `37,5`. */
export function formatDecimal(value: number, places = 2): string {
  return String(Number(value.toFixed(places))).replace('.', ',');
}

/** A round number on a chart's axis: `800`, `1,5 mil`, `2 mi`. */
export function formatRound(value: number): string {
  if (value >= 1e6) return `${formatDecimal(value / 1e6)}${NBSP}mi`;
  return value >= 1000
    ? `${formatDecimal(value / 1000)}${NBSP}mil`
    : formatDecimal(value);
}

/** From 0 to 100: `40%`, `37,5%`. */
export function formatPercent(percent: number, places = 2): string {
  return `${formatDecimal(percent, places)}%`;
}

/** `30 min`, `1h`, `1h30` */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes}${NBSP}min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)}h${rest ? String(rest).padStart(2, '0') : ''}`;
}

/** `350 m`, `1,2 km`, `1.240 km` */
export function formatDistance(meters: number): string {
  const rounded = Math.max(10, Math.round(meters / 10) * 10);
  if (rounded < 1000) return `${rounded}${NBSP}m`;
  const km = meters / 1000;
  return `${km < 10 ? formatDecimal(km, 1) : formatCount(Math.round(km))}${NBSP}km`;
}
