import type { Api } from '@aprumo/domain/api/types';
import type { Routes } from '../http/route';
import { agendaRoutes } from './agenda';
import { accountRoutes } from './account';
import { appointmentRoutes } from './appointments';
import { authRoutes } from './auth';
import { clientRoutes } from './clients';
import { homeRoutes } from './home';
import { closureRoutes } from './closures';
import { inviteRoutes } from './invites';
import { noticeRoutes } from './notices';
import { photoRoutes } from './photos';
import { billingRoutes } from './billing';
import { linkRoutes } from './links';
import { commissionRoutes } from './commissions';
import { expenseRoutes } from './expenses';
import { financeRoutes } from './finance';
import { payoutRoutes } from './payouts';
import { ownershipRoutes } from './ownership';
import { reportRoutes } from './reports';
import { serviceRoutes } from './services';
import { shopSearchRoutes } from './shop-search';
import { shopRoutes } from './shops';
import { slotRoutes } from './slots';
import { waitingListRoutes } from './waiting-list';
import { teamRoutes } from './team';

export const routes: Routes<Api> = {
  ...authRoutes,
  ...accountRoutes,
  ...ownershipRoutes,
  ...shopRoutes,
  ...shopSearchRoutes,
  ...serviceRoutes,
  ...photoRoutes,
  ...closureRoutes,
  ...billingRoutes,
  ...linkRoutes,
  ...slotRoutes,
  ...agendaRoutes,
  ...appointmentRoutes,
  ...financeRoutes,
  ...reportRoutes,
  ...expenseRoutes,
  ...commissionRoutes,
  ...payoutRoutes,
  ...waitingListRoutes,
  ...noticeRoutes,
  ...inviteRoutes,
  ...teamRoutes,
  ...homeRoutes,
  ...clientRoutes,
};
