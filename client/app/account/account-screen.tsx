import type { Me } from '@aprumo/domain/api/auth';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/legal-links';
import { QueryView } from '../../components/query-view';
import { Screen, TabScreen } from '../../components/screen';
import { Section } from '../../components/section';
import { useMe } from '../../hooks/use-me';
import { useSignedIn } from '../../services/session';
import { GuestPrompt } from '../auth/guest-prompt';
import { LeaveTeamRow } from '../barber/leave-team-row';
import { routes, type RouteName, type ScreenProps } from '../navigation/routes';
import { AccessRows } from './access-rows';
import { ProfileCard } from './profile-card';
import { RoleSwitch } from './role-switch';
import { SettingsRows } from './settings-rows';
import { SignOutButton } from './sign-out-button';
import { TransferOffer } from './transfer-offer';

function Account({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const { membership, ownedShop } = me;
  const employed = membership?.active && membership.shop.id !== ownedShop?.id;
  // Without a second role this section only advertises the others, so it goes last.
  const canSwitchRole = Boolean(ownedShop ?? membership);
  const rolesSection = (
    <Section title={t('account.roles.title')}>
      <RoleSwitch me={me} />
    </Section>
  );
  return (
    <>
      <ProfileCard me={me} />
      {employed && <TransferOffer shop={membership.shop} />}
      {canSwitchRole && rolesSection}
      <AccessRows me={me} />
      <Section title={t('account.settings')}>
        <SettingsRows />
      </Section>
      {!canSwitchRole && rolesSection}
      {employed && <LeaveTeamRow shop={membership.shop} />}
      <SignOutButton />
    </>
  );
}

/** A tab for customers and barbers; the owner opens it from Mais. */
export function AccountScreen({ route }: ScreenProps<RouteName>): ReactElement {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const account = useMe();
  const signedIn = useSignedIn();
  const Frame = routes[route.name].tab ? TabScreen : Screen;
  return (
    <Frame
      title={t('account.title')}
      onRefresh={() => queries.invalidateQueries()}
    >
      {signedIn ? (
        <QueryView query={account}>{(me) => <Account me={me} />}</QueryView>
      ) : (
        <>
          <GuestPrompt />
          <RoleSwitch />
        </>
      )}
      <LegalLinks />
    </Frame>
  );
}
