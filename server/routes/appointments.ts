import type { appointmentCalls } from '@aprumo/domain/api/appointments';
import type { Routes } from '../http/route';
import { bookAsCustomer, bookWalkIn } from '../services/appointments/booking';
import { customerVisits } from '../services/appointments/customer-list';
import { moveVisit } from '../services/appointments/moving';
import { readVisit } from '../services/appointments/opening';
import { changeStatus } from '../services/appointments/status';

export const appointmentRoutes: Routes<typeof appointmentCalls> = {
  'POST /appointments': (ctx, { body }) => bookAsCustomer(ctx, body),
  'GET /appointments': (ctx, { query }) => customerVisits(ctx, query),
  'GET /appointments/:appointmentId': (ctx, { params }) =>
    readVisit(ctx, params.appointmentId),
  'POST /appointments/:appointmentId/reschedule': (ctx, { params, body }) =>
    moveVisit(ctx, params.appointmentId, body),
  'POST /appointments/:appointmentId/status': (ctx, { params, body }) =>
    changeStatus(ctx, params.appointmentId, body),
  'POST /shops/:shopId/appointments': (ctx, { body }) => bookWalkIn(ctx, body),
};
