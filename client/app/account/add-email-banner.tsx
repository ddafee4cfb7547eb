import type { Me } from '@aprumo/domain/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { IdentifierSheet } from './identifier-sheet';

/** Asks for an e-mail, the only channel that delivers every notice while the app is closed. */
export function AddEmailBanner({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="mail"
        message={t('account.notices.noEmail')}
        action={{
          label: t('account.access.email.add'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <IdentifierSheet
          me={me}
          channel="email"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
