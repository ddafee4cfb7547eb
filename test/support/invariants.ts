/** Pairs of one barber's booked visits that share a minute of the shop's wall clock. */
export const overlappingVisits = (server) =>
  server.sql(`
    select a.id, b.id as other from appointments a
    join appointments b on b.barber_id = a.barber_id and b.id > a.id and b.day = a.day
    where a.status = 'booked' and b.status = 'booked'
      and a.start_minute < b.start_minute + b.duration_min
      and b.start_minute < a.start_minute + a.duration_min`);
