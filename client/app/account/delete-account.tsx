import { confirmsDeletion, DELETION_WORD } from '@aprumo/domain/account';
import type { Me } from '@aprumo/domain/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconRow } from '../../components/detail-rows';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { WriteError } from '../../components/write-error';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useMe } from '../../hooks/use-me';
import { endSession } from '../../services/session';
import { CloseShop } from './close-shop';
import { SubscriptionNote } from './subscription-note';
import { TransferShop } from './transfer-shop';

interface DeleteAccountProps {
  /** The user is signed out by then. */
  onDeleted: () => void;
}

function Steps({
  me,
  onDeleted,
}: DeleteAccountProps & { me: Me }): ReactElement {
  const { t } = useTranslation();
  const title = t('account.deletion.title');
  const shop = me.ownedShop;
  // Read once: the note must outlast `me.ownedShop`, which closing or transferring clears.
  const [subscribed] = useState(Boolean(shop?.premiumUntil));
  const [confirmation, setConfirmation] = useState('');
  const remove = useApiMutation('POST /me/deletion', {
    refresh: [],
    onSuccess() {
      endSession('left');
      onDeleted();
    },
  });

  if (shop?.published) {
    return (
      <Screen key="shop" title={title} subtitle={shop.name}>
        <Banner message={t('account.deletion.shopFirst')} />
        <TransferShop me={me} shop={shop} />
        <CloseShop me={me} shop={shop} />
        {subscribed && <SubscriptionNote />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={me.name ?? undefined}
      footer={
        <>
          <WriteError write={remove} />
          <Button
            label={title}
            tone="danger"
            disabled={!confirmsDeletion(confirmation)}
            busy={remove.isPending}
            onPress={() => remove.mutate({ body: { confirmation } })}
          />
        </>
      }
    >
      <Card>
        <Text variant="section">{t('account.deletion.heading')}</Text>
        <IconRow icon="log-out">{t('account.deletion.signedOut')}</IconRow>
        <IconRow icon="calendar">{t('account.deletion.visits')}</IconRow>
        <IconRow icon="user-x">{t('account.deletion.erased')}</IconRow>
        {me.membership && (
          <IconRow icon="scissors">{t('account.deletion.barber')}</IconRow>
        )}
      </Card>
      <TextField
        label={t('account.deletion.type', { word: DELETION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {subscribed && <SubscriptionNote />}
    </Screen>
  );
}

/** The whole of deleting an account, for the app and for the public site. */
export function DeleteAccount(props: DeleteAccountProps): ReactElement {
  return (
    <QueryView query={useMe()}>
      {(me) => <Steps me={me} {...props} />}
    </QueryView>
  );
}
