import { MINUTE_MS } from './days';
import { limits } from './limits';
import type { Role, VisitSource, VisitStatus } from './visit';

export const visitActions = [
  'cancel',
  'move',
  'reassign',
  'complete',
  'change_price',
  'no_show',
  'revert',
] as const;
export type VisitAction = (typeof visitActions)[number];

export interface VisitState {
  status: VisitStatus;
  source: VisitSource;
  start: Date;
  completedAt: Date | null;
}

export type ActionRefusal =
  | 'not_found'
  | 'status_not_allowed'
  | 'cancel_deadline_passed'
  | 'not_started'
  | 'revert_window_passed';

/** The last instant at which the customer may cancel or move a visit. */
export function cancelDeadline(start: Date): Date {
  return new Date(start.getTime() - limits.cancelLeadMin * MINUTE_MS);
}

function isTheirs(action: VisitAction, visit: VisitState, role: Role): boolean {
  if (role === 'owner') return true;
  if (action === 'cancel' || action === 'move') {
    return role === 'customer' || visit.source === 'manual';
  }
  return (
    role === 'barber' && action !== 'reassign' && action !== 'change_price'
  );
}

function findRefusal(
  action: VisitAction,
  visit: VisitState,
  role: Role,
  now: Date,
): ActionRefusal | null {
  if (action === 'revert') {
    if (!visit.completedAt) return 'status_not_allowed';
    const elapsedMs = now.getTime() - visit.completedAt.getTime();
    return elapsedMs > limits.revertWindowMin * MINUTE_MS
      ? 'revert_window_passed'
      : null;
  }
  if (visit.status !== 'booked') return 'status_not_allowed';
  if (role === 'customer') {
    return now > cancelDeadline(visit.start) ? 'cancel_deadline_passed' : null;
  }
  const closesVisit =
    action === 'complete' || action === 'change_price' || action === 'no_show';
  const hasStarted = now.getTime() >= visit.start.getTime();
  return closesVisit && !hasStarted ? 'not_started' : null;
}

/**
 * The role in which someone may do this now, or why they may not. `held` is
 * what they are to the visit, strongest first: a barber can be a customer too.
 */
export function permit(
  action: VisitAction,
  visit: VisitState,
  held: Role[],
  now: Date,
): { role: Role } | { refusal: ActionRefusal } {
  const role = held.find((candidate) => isTheirs(action, visit, candidate));
  if (!role) return { refusal: 'not_found' };
  const refusal = findRefusal(action, visit, role, now);
  return refusal ? { refusal } : { role };
}

export function allowedActions(
  visit: VisitState,
  held: Role[],
  now: Date,
): VisitAction[] {
  return visitActions.filter(
    (action) => 'role' in permit(action, visit, held, now),
  );
}
