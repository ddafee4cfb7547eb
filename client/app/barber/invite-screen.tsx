import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useApiQuery } from '../../hooks/use-api-query';
import { wordError } from '../../locales/wording';
import { nav } from '../navigation/nav';
import type { ScreenProps } from '../navigation/routes';
import { InvitationView } from './invitation-view';
import { InviteCodeForm } from './invite-code-form';

const showCode = (code?: string): void => nav.setParams<'Invite'>({ code });

/** Opened by an invite's link, or without a code to have one typed. */
export function InviteScreen({
  route: { params },
}: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const code = params?.code ?? '';
  const invitation = useApiQuery(
    'GET /invites/:code',
    { params: { code } },
    { enabled: code !== '' },
  );

  if (invitation.data) {
    return (
      <InvitationView
        key={code}
        invitation={invitation.data}
        onAnother={() => showCode()}
      />
    );
  }
  if (code === '' || invitation.error?.refused) {
    return (
      <InviteCodeForm
        key={code}
        tried={code}
        refusal={invitation.error ? wordError(invitation.error) : undefined}
        onCode={(typed) =>
          typed === code ? invitation.refetch() : showCode(typed)
        }
      />
    );
  }
  return (
    <Screen title={t('invites.join.title')}>
      <QueryView query={invitation}>{() => null}</QueryView>
    </Screen>
  );
}
