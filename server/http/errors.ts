import { limits } from '@aprumo/domain/limits';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { refusalForFailure } from '../database/failures';
import { describeError } from '../log';
import { Refusal } from '../refusal';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body readers mark what is the request's fault.
  const { status, limit } = (error ?? {}) as {
    status?: number;
    limit?: number;
  };
  if (status === 413) {
    return new Refusal(
      limit === limits.photoBytes ? 'photo_too_large' : 'body_too_large',
    );
  }
  if (status === 404) return new Refusal('not_found');
  if (status === 400 || status === 415) return new Refusal('unreadable');
  return new Refusal(refusalForFailure(error) ?? 'internal');
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, body } = refusalFor(error);
    if (status >= 500) {
      log.error(
        { call: response.locals.call, error: describeError(error) },
        'call failed',
      );
    }
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: body });
  };
}
