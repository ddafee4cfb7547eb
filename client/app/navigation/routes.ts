import type { LedgerFilter } from '@aprumo/domain/api/finance';
import type { Day } from '@aprumo/domain/days';
import type { Areas } from '../../locales/i18n';
import type { Portal } from '../../services/session';
import type { Accent } from '../../theme/accent';
import type { BookingSelection } from '../customer/booking/booking-form';

type AgendaParams =
  { date?: Day; appointmentId?: string; walkIn?: true } | undefined;
type PeriodParams = { from?: Day; to?: Day };

/** Every screen, and what it is opened with. Params also live in its URL. */
export type RouteParams = {
  Welcome: undefined;
  SignIn: undefined;
  Invite: { code?: string } | undefined;
  Wizard: undefined;

  Discover: undefined;
  Appointments: { highlightId?: string } | undefined;
  CustomerNotices: undefined;
  CustomerAccount: undefined;
  ShopProfile: { shopId: string };
  Booking: BookingSelection & {
    shopId: string;
    /** The visit that is being moved. */
    rescheduleId?: string;
    /** The earlier visit that is being booked again. */
    repeatId?: string;
  };
  BookingLink: BookingSelection & { slug: string };
  Confirmation: { appointmentId: string };
  Appointment: { appointmentId: string };

  OwnerHome: undefined;
  Agenda: AgendaParams;
  Team: undefined;
  Finance: PeriodParams | undefined;
  More: undefined;
  Barber: { barberId: string };
  FlaggedVisits: undefined;
  OpenVisits: undefined;
  Clients: undefined;
  Client: { clientId: string };
  Services: undefined;
  ShopEditor: undefined;
  ShopDetails: undefined;
  ShopAddress: undefined;
  ShopHours: undefined;
  ShopClosures: undefined;
  ShopGallery: undefined;
  Ledger: (PeriodParams & Partial<LedgerFilter>) | undefined;
  Expenses:
    (PeriodParams & { tab?: 'list' | 'categories' | 'monthly' }) | undefined;
  Commissions: PeriodParams | undefined;
  Statement: PeriodParams & { barberId: string };
  Payouts: undefined;
  Payout: { payoutId: string };
  Reports: PeriodParams | undefined;
  Plan: undefined;
  ShareLink: undefined;

  BarberAgenda: AgendaParams;
  BarberHistory: PeriodParams | undefined;
  BarberCommissions: PeriodParams | undefined;
  BarberPayout: { payoutId: string };
  BarberAccount: undefined;

  Notices: undefined;
  Account: undefined;
  NoticeSettings: undefined;
  Ownership: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { name: Name; params: RouteParams[Name] };
}

export type Tab = keyof Areas['navigation']['tabs'];

export interface Route {
  path: string;
  /** The owner's and the barber's screens open only to someone in that post. */
  portal?: Portal;
  /** Guests may open it. */
  open?: true;
  /** It is one of its portal's tabs; the others stack above the tabs. */
  tab?: Tab;
  /** By default its portal's, or else that of the portal beneath it. */
  accent?: Accent;
}

export const routes: Record<RouteName, Route> = {
  Welcome: { path: 'boas-vindas', open: true },
  SignIn: { path: 'entrar' },
  Invite: { path: 'convite/:code?', open: true, accent: 'shop' },
  Wizard: { path: 'nova-barbearia', accent: 'shop' },

  Discover: {
    path: 'descobrir',
    portal: 'customer',
    tab: 'discover',
    open: true,
  },
  Appointments: {
    path: 'agendamentos',
    portal: 'customer',
    tab: 'appointments',
  },
  CustomerNotices: { path: 'avisos', portal: 'customer', tab: 'notices' },
  CustomerAccount: {
    path: 'conta',
    portal: 'customer',
    tab: 'account',
    open: true,
  },
  ShopProfile: { path: 'barbearias/:shopId', portal: 'customer', open: true },
  Booking: { path: 'agendar/:shopId', portal: 'customer', open: true },
  BookingLink: { path: 'b/:slug', portal: 'customer', open: true },
  Confirmation: { path: 'confirmacao/:appointmentId', portal: 'customer' },
  Appointment: { path: 'agendamentos/:appointmentId', portal: 'customer' },

  OwnerHome: { path: 'loja', portal: 'owner', tab: 'home' },
  Agenda: { path: 'loja/agenda', portal: 'owner', tab: 'agenda' },
  Team: { path: 'loja/equipe', portal: 'owner', tab: 'team' },
  Finance: { path: 'loja/financas', portal: 'owner', tab: 'finance' },
  More: { path: 'loja/mais', portal: 'owner', tab: 'more' },
  Barber: { path: 'loja/equipe/:barberId', portal: 'owner' },
  FlaggedVisits: { path: 'loja/pendencias', portal: 'owner' },
  OpenVisits: { path: 'loja/em-aberto', portal: 'owner' },
  Clients: { path: 'loja/clientes', portal: 'owner' },
  Client: { path: 'loja/clientes/:clientId', portal: 'owner' },
  Services: { path: 'loja/servicos', portal: 'owner' },
  ShopEditor: { path: 'loja/perfil', portal: 'owner' },
  ShopDetails: { path: 'loja/perfil/dados', portal: 'owner' },
  ShopAddress: { path: 'loja/perfil/endereco', portal: 'owner' },
  ShopHours: { path: 'loja/perfil/horarios', portal: 'owner' },
  ShopClosures: { path: 'loja/perfil/fechamentos', portal: 'owner' },
  ShopGallery: { path: 'loja/perfil/fotos', portal: 'owner' },
  Ledger: { path: 'loja/extrato', portal: 'owner' },
  Expenses: { path: 'loja/despesas', portal: 'owner' },
  Commissions: { path: 'loja/comissoes', portal: 'owner' },
  Statement: { path: 'loja/comissoes/:barberId', portal: 'owner' },
  Payouts: { path: 'loja/pagamentos', portal: 'owner' },
  Payout: { path: 'loja/pagamentos/:payoutId', portal: 'owner' },
  Reports: { path: 'loja/relatorios', portal: 'owner' },
  Plan: { path: 'loja/plano', portal: 'owner' },
  ShareLink: { path: 'loja/link', portal: 'owner' },

  BarberAgenda: { path: 'barbeiro', portal: 'barber', tab: 'agenda' },
  BarberHistory: {
    path: 'barbeiro/historico',
    portal: 'barber',
    tab: 'history',
  },
  BarberCommissions: {
    path: 'barbeiro/comissoes',
    portal: 'barber',
    tab: 'commissions',
  },
  BarberPayout: { path: 'barbeiro/pagamentos/:payoutId', portal: 'barber' },
  BarberAccount: { path: 'barbeiro/conta', portal: 'barber', tab: 'account' },

  Notices: { path: 'meus-avisos' },
  Account: { path: 'minha-conta' },
  NoticeSettings: { path: 'conta/notificacoes' },
  Ownership: { path: 'loja/transferir', portal: 'owner' },
  DeleteAccount: { path: 'conta/excluir' },
};

export const routeNames = Object.keys(routes) as RouteName[];

export const stackedRoutes = routeNames.filter((name) => !routes[name].tab);

export const portals: Portal[] = ['customer', 'owner', 'barber'];

export const tabsOf = (portal: Portal): RouteName[] =>
  routeNames.filter(
    (name) => routes[name].tab && routes[name].portal === portal,
  );

/** The root stack also has one route per portal, which holds its tabs. */
export type RootParams = RouteParams & Record<Portal, object | undefined>;
