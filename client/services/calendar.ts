export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string;
  notes?: string;
}

export interface CalendarService {
  /** Opens the system's own form, filled in; the person saves or drops it. */
  add(event: CalendarEvent): Promise<void>;
}
