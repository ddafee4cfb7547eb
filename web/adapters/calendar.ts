import type { CalendarService } from '@aprumo/client/services/calendar';
import { download } from './download';

const stamp = (instant: Date): string =>
  instant.toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text: string): string =>
  text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');

/** A browser reaches the calendar through an iCalendar file. */
export const calendarFile: CalendarService = {
  async add({ title, start, end, location, notes = '' }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Aprumo//Agendamento//PT',
      'BEGIN:VEVENT',
      `UID:${stamp(start)}-${encodeURIComponent(title)}`,
      `DTSTAMP:${stamp(new Date())}`,
      `DTSTART:${stamp(start)}`,
      `DTEND:${stamp(end)}`,
      `SUMMARY:${escaped(title)}`,
      `LOCATION:${escaped(location)}`,
      `DESCRIPTION:${escaped(notes)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    download({
      name: 'aprumo.ics',
      mimeType: 'text/calendar',
      text: `${lines.join('\r\n')}\r\n`,
    });
  },
};
