import type { Me } from '@aprumo/domain/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { IdentifierSheet } from './identifier-sheet';

/** For an account with no e-mail, which nothing reaches at once while the app is closed. */
export function AddEmailBanner({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Banner
        icon="mail"
        message={t('account.notices.noEmail')}
        action={{
          label: t('account.access.email.add'),
          onPress: () => setAdding(true),
        }}
      />
      {adding && (
        <IdentifierSheet
          me={me}
          channel="email"
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
