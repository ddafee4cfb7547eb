import type { Sent } from '@aprumo/domain/api/types';
import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { toast } from '../../../components/toast';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import {
  useLeaveWaitingList,
  useWaitingEntries,
} from '../../../hooks/use-waiting-list';
import { wordError } from '../../../locales/wording';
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
  wish: Sent<'POST /waiting-list', 'body'>,
): ReactElement {
  const { t } = useTranslation();
  const { signInFirst, signInSheet } = useSignInFirst(
    t('booking.waiting.signIn'),
  );
  const join = useApiMutation('POST /waiting-list', {
    onError: (error) => toast.error(wordError(error)),
  });
  const entry = useWaitingEntries(wish.shopId).find(
    ({ date, barberId, serviceIds }) =>
      date === wish.date &&
      barberId === (wish.barberId ?? null) &&
      serviceIds.join() === wish.serviceIds.join(),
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
        onPress={() => signInFirst(() => join.mutate({ body: wish }))}
      />
      {signInSheet}
    </>
  );
}
