import { appointmentCalls, appointmentErrors } from './appointments';
import { authCalls, authErrors } from './auth';
import { commonErrors } from './common';
import { serviceCalls, serviceErrors } from './services';
import { shopCalls, shopErrors } from './shops';
import { slotCalls } from './slots';

/** The whole API, under `/api/v1`. */
export const calls = {
  ...authCalls,
  ...shopCalls,
  ...serviceCalls,
  ...slotCalls,
  ...appointmentCalls,
};

export const errors = {
  ...commonErrors,
  ...authErrors,
  ...shopErrors,
  ...serviceErrors,
  ...appointmentErrors,
};
