let emailCount = 0;
export const generateEmail = () => `pessoa${++emailCount}@example.com`;

export const getNotices = async (user) =>
  (await user.must.get('/notices')).items;

export const getVisitNoticeKinds = async (user) =>
  (await getNotices(user))
    .filter(({ appointmentId }) => appointmentId)
    .map(({ kind }) => kind);

export const getInboxState = (user) => user.must.get('/notices/state');

export const getReminderTimes = async (user) =>
  (await getInboxState(user)).reminders.map(({ at }) => at);

/** Runs the jobs, and returns the user's e-mails or SMS except the sign-in code. */
export async function deliverCopies(server, user) {
  await server.runJobs();
  return server.outbox.read(user.identifier).slice(0, -1);
}
