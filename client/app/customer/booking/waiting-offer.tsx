import type { Sent } from '@aprumo/domain/api/types';
import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { showErrorToast } from '../../../components/show-error-toast';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import {
  useLeaveWaitingList,
  useWaitingEntries,
} from '../../../hooks/use-waiting-list';
import { useSignInFirst } from '../../auth/use-sign-in-first';

function Waiting({ entry }: { entry: WaitingEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="success"
      icon="bell"
      title={t('booking.waiting.joined')}
      message={t('booking.waiting.promise')}
      action={useLeaveWaitingList(entry)}
    />
  );
}

/** Joins the waiting list for a full day, or says that the customer is on it. */
export function WaitingOffer(
  body: Sent<'POST /waiting-list', 'body'>,
): ReactElement {
  const { t } = useTranslation();
  const { mutateSignedIn, signInSheet } = useSignInFirst(
    t('booking.waiting.signIn'),
  );
  const join = useApiMutation('POST /waiting-list', {
    onError(error) {
      if (error.status !== 401) showErrorToast(error);
    },
  });
  const entry = useWaitingEntries(body.shopId).find(
    ({ date, barberId, serviceIds }) =>
      date === body.date &&
      barberId === (body.barberId ?? null) &&
      serviceIds.join() === body.serviceIds.join(),
  );
  if (entry) return <Waiting entry={entry} />;
  return (
    <>
      <Button
        label={t('booking.waiting.join')}
        icon="bell"
        variant="outline"
        small
        busy={join.isPending}
        onPress={() => mutateSignedIn(join, { body })}
      />
      {signInSheet}
    </>
  );
}
