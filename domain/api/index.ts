import { authCalls, authErrors } from './auth';
import { commonErrors } from './common';

/** The whole API, under `/api/v1`. */
export const calls = {
  ...authCalls,
};

export const errors = {
  ...commonErrors,
  ...authErrors,
};
