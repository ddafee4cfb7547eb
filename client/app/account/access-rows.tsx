import type { Me, SentCode } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components/list-row';
import { Section } from '../../components/section';
import { useEmailOnly } from '../../hooks/use-sign-in';
import { IdentifierSheet } from './identifier-sheet';

/** The phone and the e-mail that sign the account in. */
export function AccessRows({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const emailOnly = useEmailOnly();
  const [channel, setChannel] = useState<SentCode['channel'] | null>(null);
  return (
    <Section
      title={t('account.access.title')}
      hint={emailOnly ? t('auth.identify.emailOnly') : undefined}
    >
      <RowGroup>
        {!emailOnly && (
          <ListRow
            icon="smartphone"
            title={t('account.access.sms.label')}
            subtitle={
              me.provedPhone
                ? formatPhone(me.provedPhone)
                : t('account.access.sms.missing')
            }
            onPress={() => setChannel('sms')}
          />
        )}
        <ListRow
          icon="mail"
          title={t('account.access.email.label')}
          subtitle={me.email ?? t('account.access.email.missing')}
          onPress={() => setChannel('email')}
        />
      </RowGroup>
      {channel && (
        <IdentifierSheet
          me={me}
          channel={channel}
          onClose={() => setChannel(null)}
        />
      )}
    </Section>
  );
}
