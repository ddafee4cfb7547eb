import { agendaCalls } from './agenda';
import { accountCalls, accountErrors } from './account';
import { appointmentCalls, appointmentErrors } from './appointments';
import { authCalls, authErrors } from './auth';
import { clientCalls } from './clients';
import { closureCalls, closureErrors } from './closures';
import { commonErrors } from './common';
import { homeCalls } from './home';
import { billingCalls, billingErrors } from './billing';
import { linkCalls } from './links';
import { commissionCalls, commissionErrors } from './commissions';
import { expenseCalls, expenseErrors } from './expenses';
import { financeCalls } from './finance';
import { payoutCalls, payoutErrors } from './payouts';
import { inviteCalls, inviteErrors } from './invites';
import { noticeCalls } from './notices';
import { photoCalls, photoErrors } from './photos';
import { ownershipCalls, ownershipErrors } from './ownership';
import { reportCalls } from './reports';
import { serviceCalls, serviceErrors } from './services';
import { shopSearchCalls } from './shop-search';
import { shopCalls, shopErrors } from './shops';
import { slotCalls } from './slots';
import { waitingListCalls, waitingListErrors } from './waiting-list';
import { teamCalls, teamErrors } from './team';

/** The whole API, under `/api/v1`. */
export const calls = {
  ...authCalls,
  ...accountCalls,
  ...ownershipCalls,
  ...shopCalls,
  ...shopSearchCalls,
  ...serviceCalls,
  ...photoCalls,
  ...closureCalls,
  ...billingCalls,
  ...linkCalls,
  ...slotCalls,
  ...agendaCalls,
  ...appointmentCalls,
  ...financeCalls,
  ...reportCalls,
  ...expenseCalls,
  ...commissionCalls,
  ...payoutCalls,
  ...waitingListCalls,
  ...noticeCalls,
  ...inviteCalls,
  ...teamCalls,
  ...homeCalls,
  ...clientCalls,
};

export const errors = {
  ...commonErrors,
  ...authErrors,
  ...accountErrors,
  ...ownershipErrors,
  ...shopErrors,
  ...serviceErrors,
  ...photoErrors,
  ...closureErrors,
  ...billingErrors,
  ...appointmentErrors,
  ...expenseErrors,
  ...commissionErrors,
  ...payoutErrors,
  ...waitingListErrors,
  ...inviteErrors,
  ...teamErrors,
};
