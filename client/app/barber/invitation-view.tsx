import type { Workplace } from '@aprumo/domain/api/auth';
import type { Invitation } from '@aprumo/domain/api/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconRow } from '../../components/detail-rows';
import { Stack } from '../../components/layout';
import { Photo } from '../../components/photo';
import { Screen } from '../../components/screen';
import { Empty } from '../../components/states';
import { Text } from '../../components/text';
import { toast } from '../../components/toast';
import { WriteError } from '../../components/write-error';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useMe, useSetMe } from '../../hooks/use-me';
import { useSignInFirst } from '../auth/use-sign-in-first';
import { nav } from '../navigation/nav';
import { useLeaveTeam } from './use-leave-team';

const GAINS = [
  ['agenda', 'calendar'],
  ['walkIns', 'user-plus'],
  ['history', 'clock'],
] as const;

function InvitingShop({ shop }: Pick<Invitation, 'shop'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stack align="center">
        <Photo photo={shop.cover} seed={shop.id} size={96} radius="lg" />
        <Stack gap="xs">
          <Text color="secondary" align="center">
            {t('invites.join.invited')}
          </Text>
          <Text variant="title" role="heading" aria-level={2} align="center">
            {shop.name}
          </Text>
          <Text color="secondary" align="center">
            {shop.address}
          </Text>
        </Stack>
      </Stack>
      <Card>
        {GAINS.map(([gain, icon]) => (
          <IconRow key={gain} icon={icon} iconColor="accent">
            {t(`invites.join.${gain}`)}
          </IconRow>
        ))}
      </Card>
    </>
  );
}

function LeaveFirst({
  shop,
  onLeft,
}: {
  shop: Workplace;
  onLeft: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveTeam(shop, onLeft);
  return (
    <Banner
      tone="warning"
      message={t('invites.join.elsewhere', { shop: shop.name })}
      action={leave}
    />
  );
}

/** Who is inviting, and accepting it, or why it can no longer be accepted. */
export function InvitationView({
  invitation: { code, state, shop },
  onAnother,
}: {
  invitation: Invitation;
  onAnother: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const setMe = useSetMe();
  const { signInFirst, signInSheet } = useSignInFirst(t('invites.join.signIn'));
  const accept = useApiMutation('POST /invites/:code/accept', {
    onSuccess(account) {
      setMe(account);
      toast.success(t('invites.join.welcome'));
      nav.restart('barber');
    },
  });
  const title = t('invites.join.title');
  const workplace = me?.membership?.active ? me.membership.shop : undefined;

  if (state === 'used' && workplace?.id === shop.id) {
    return (
      <Screen title={title}>
        <Empty
          icon="check"
          tone="success"
          title={t('invites.join.member')}
          message={shop.name}
          action={{
            label: t('invites.join.openAgenda'),
            onPress: () => nav.restart('barber'),
          }}
        />
      </Screen>
    );
  }
  if (state !== 'pending') {
    const signIn = (
      <Button
        label={t('invites.join.wasMe')}
        variant="plain"
        onPress={() => nav.go('SignIn')}
      />
    );
    return (
      <Screen title={title} footer={state === 'used' && !me && signIn}>
        <Empty
          icon={state === 'expired' ? 'clock' : 'slash'}
          title={t(`invites.join.${state}`)}
          message={t('invites.join.askAgain', { shop: shop.name })}
          action={{ label: t('invites.join.another'), onPress: onAnother }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        workplace && workplace.id !== shop.id ? (
          <LeaveFirst shop={workplace} onLeft={accept.reset} />
        ) : (
          <>
            <WriteError write={accept} />
            <Button
              label={t('invites.join.accept')}
              busy={accept.isPending}
              onPress={() =>
                signInFirst(() => accept.mutate({ params: { code } }))
              }
            />
          </>
        )
      }
    >
      <InvitingShop shop={shop} />
      {signInSheet}
    </Screen>
  );
}
