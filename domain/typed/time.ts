import { accepted, refused, type Parsed } from './parsed';
import { cleanLine } from './text';

/** A time as typed (`9`, `930`, `9h30`, `09:30`), as `HH:mm` up to `24:00`. */
export function parseTime(typed: string): Parsed<string> {
  const text = cleanLine(typed).toLowerCase();
  if (text === '') return refused('required');
  const match = /^(\d{1,2})(?: ?[:h.,]? ?(\d{2}))? ?(?:hs?|min)?$/.exec(text);
  if (!match?.[1]) return refused('time_invalid');
  const minutes = match[2] ?? '00';
  const time = `${match[1].padStart(2, '0')}:${minutes}`;
  return minutes < '60' && time <= '24:00'
    ? accepted(time)
    : refused('time_invalid');
}

/** The end of a stretch, where midnight is the day's end. */
export function parseEndTime(typed: string): Parsed<string> {
  const time = parseTime(typed);
  return time.ok && time.value === '00:00' ? accepted('24:00') : time;
}

/** A duration as typed (`30`, `45 min`, `1h`, `1h30`), in minutes. */
export function parseDuration(typed: string): Parsed<number> {
  const text = cleanLine(typed).toLowerCase();
  if (text === '') return refused('required');
  const match =
    /^(?=\d)(?:(\d{1,2}) ?[h:] ?)?(\d{0,4}) ?(?:m|min|minutos)?$/.exec(text);
  return match
    ? accepted(Number(match[1] ?? 0) * 60 + Number(match[2]))
    : refused('duration_invalid');
}
