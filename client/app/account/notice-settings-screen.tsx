import type { Me } from '@aprumo/domain/api/auth';
import type { NotificationSettings } from '@aprumo/domain/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/choice-rows';
import type { IconName } from '../../components/icon';
import { RowGroup } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { showErrorToast } from '../../components/show-error-toast';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useMe } from '../../hooks/use-me';
import { useEmailOnly } from '../../hooks/use-sign-in';
import { usePermissionBanner } from '../notices/use-permission-banner';
import { AddEmailBanner } from './add-email-banner';

function Switches({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const emailOnly = useEmailOnly();
  const settings = useApiQuery('GET /me/notification-settings', {});
  const save = useApiMutation('PATCH /me/notification-settings', {
    onSuccess: () => settings.refetch(),
    onError: showErrorToast,
  });
  // A switch moves at once, and back again if the save fails.
  const shown = {
    ...settings.data,
    ...(save.isPending && save.variables.body),
  };

  const row = (
    name: keyof NotificationSettings,
    icon: IconName,
  ): ReactElement => (
    <SwitchRow
      icon={icon}
      title={t(`account.notices.${name}`)}
      subtitle={t(`account.notices.${name}Hint`, { email: me.email ?? '' })}
      value={shown[name] ?? false}
      onChange={(value) => save.mutate({ body: { [name]: value } })}
    />
  );

  return (
    <QueryView query={settings}>
      {() => (
        <>
          <Section title={t('account.notices.what')}>
            <RowGroup>
              {row('reminders', 'clock')}
              {me.roles.length > 1 && row('agenda', 'calendar')}
            </RowGroup>
          </Section>
          <Section
            title={t('account.notices.how')}
            hint={t('account.notices.howHint')}
          >
            {(me.email !== null || !emailOnly) && (
              <RowGroup>
                {me.email !== null && row('email', 'mail')}
                {me.provedPhone !== null &&
                  !emailOnly &&
                  row('sms', 'message-square')}
              </RowGroup>
            )}
            {me.email === null && <AddEmailBanner me={me} />}
          </Section>
        </>
      )}
    </QueryView>
  );
}

export function NoticeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.notices.title')}>
      {usePermissionBanner()}
      <QueryView query={useMe()}>{(me) => <Switches me={me} />}</QueryView>
    </Screen>
  );
}
