import type { ComponentType } from 'react';
import { AccountScreen } from '../account/account-screen';
import { DeleteAccountScreen } from '../account/delete-account-screen';
import { NoticeSettingsScreen } from '../account/notice-settings-screen';
import { OwnershipScreen } from '../account/ownership-screen';
import { WelcomeScreen } from '../auth/welcome-screen';
import { BarberCommissionsScreen } from '../barber/barber-commissions-screen';
import { BarberHistoryScreen } from '../barber/barber-history-screen';
import { InviteScreen } from '../barber/invite-screen';
import { AppointmentScreen } from '../customer/appointments/appointment-screen';
import { AppointmentsScreen } from '../customer/appointments/appointments-screen';
import { BookingScreen } from '../customer/booking/booking-screen';
import { BookingLinkScreen } from '../customer/booking/booking-link-screen';
import { ConfirmationScreen } from '../customer/booking/confirmation-screen';
import { DiscoverScreen } from '../customer/discover/discover-screen';
import { ShopProfileScreen } from '../customer/shop-profile/shop-profile-screen';
import { PayoutScreen } from '../money/payout-screen';
import { NoticesScreen } from '../notices/notices-screen';
import { AgendaScreen } from '../agenda/agenda-screen';
import { ClientScreen } from '../owner/clients/client-screen';
import { ClientsScreen } from '../owner/clients/clients-screen';
import { CommissionsScreen } from '../owner/commissions/commissions-screen';
import { PayoutsScreen } from '../owner/commissions/payouts-screen';
import { StatementScreen } from '../owner/commissions/statement-screen';
import { ExpensesScreen } from '../owner/expenses/expenses-screen';
import { FinanceScreen } from '../owner/finance/finance-screen';
import { LedgerScreen } from '../owner/finance/ledger-screen';
import { OpenVisitsScreen } from '../owner/home/open-visits-screen';
import { OwnerHomeScreen } from '../owner/home/owner-home-screen';
import { MoreScreen } from '../owner/more-screen';
import { PlanScreen } from '../owner/plan/plan-screen';
import { ShareLinkScreen } from '../owner/plan/share-link-screen';
import { ReportsScreen } from '../owner/reports/reports-screen';
import { ServicesScreen } from '../owner/services/services-screen';
import { ShopAddressScreen } from '../owner/shop/shop-address-screen';
import { ShopClosuresScreen } from '../owner/shop/shop-closures-screen';
import { ShopDetailsScreen } from '../owner/shop/shop-details-screen';
import { ShopEditorScreen } from '../owner/shop/shop-editor-screen';
import { ShopGalleryScreen } from '../owner/shop/shop-gallery-screen';
import { ShopHoursScreen } from '../owner/shop/shop-hours-screen';
import { BarberScreen } from '../owner/team/barber-screen';
import { FlaggedVisitsScreen } from '../owner/team/flagged-visits-screen';
import { TeamScreen } from '../owner/team/team-screen';
import { WizardScreen } from '../owner/wizard/wizard-screen';
import type { RouteName, ScreenProps } from './routes';
import { UsualPortal } from './usual-portal';

const screens: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  Account: AccountScreen,
  Agenda: AgendaScreen,
  Appointment: AppointmentScreen,
  Appointments: AppointmentsScreen,
  Barber: BarberScreen,
  BarberAccount: AccountScreen,
  BarberAgenda: AgendaScreen,
  BarberCommissions: BarberCommissionsScreen,
  BarberHistory: BarberHistoryScreen,
  BarberPayout: PayoutScreen,
  Booking: BookingScreen,
  BookingLink: BookingLinkScreen,
  Client: ClientScreen,
  Clients: ClientsScreen,
  Commissions: CommissionsScreen,
  Confirmation: ConfirmationScreen,
  CustomerAccount: AccountScreen,
  CustomerNotices: NoticesScreen,
  DeleteAccount: DeleteAccountScreen,
  Discover: DiscoverScreen,
  Expenses: ExpensesScreen,
  Finance: FinanceScreen,
  FlaggedVisits: FlaggedVisitsScreen,
  Invite: InviteScreen,
  Ledger: LedgerScreen,
  More: MoreScreen,
  NoticeSettings: NoticeSettingsScreen,
  Notices: NoticesScreen,
  OpenVisits: OpenVisitsScreen,
  OwnerHome: OwnerHomeScreen,
  Ownership: OwnershipScreen,
  Payout: PayoutScreen,
  Payouts: PayoutsScreen,
  Plan: PlanScreen,
  Reports: ReportsScreen,
  Services: ServicesScreen,
  ShareLink: ShareLinkScreen,
  ShopAddress: ShopAddressScreen,
  ShopClosures: ShopClosuresScreen,
  ShopDetails: ShopDetailsScreen,
  ShopEditor: ShopEditorScreen,
  ShopGallery: ShopGalleryScreen,
  ShopHours: ShopHoursScreen,
  ShopProfile: ShopProfileScreen,
  SignIn: UsualPortal,
  Statement: StatementScreen,
  Team: TeamScreen,
  Welcome: WelcomeScreen,
  Wizard: WizardScreen,
};

/** The table's type has matched each screen to the params of its route. */
export const screenOf = (name: RouteName): ComponentType =>
  screens[name] as ComponentType;
