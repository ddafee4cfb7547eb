import type { Invite } from '@aprumo/domain/api/invites';
import { formatDayMonth } from '@aprumo/domain/format/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Row, Stack } from '../../../components/layout';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { InviteCode } from './invite-code';

/** A pending or expired invite, to send again, renew or revoke. */
export function OpenInvite({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = { shopId: useWorkplace().shopId, barberId: invite.barberId };
  const expired = invite.state === 'expired';
  const writes = {
    renew: useApiMutation('POST /shops/:shopId/barbers/:barberId/invite', {
      onSuccess: () => toast.success(t('invites.renewed')),
    }),
    revoke: useApiMutation('DELETE /shops/:shopId/barbers/:barberId/invite', {
      onSuccess() {
        toast.success(t('invites.revoked'));
        nav.go('Team');
      },
    }),
  };

  async function endCode(how: keyof typeof writes): Promise<void> {
    const question = {
      title: t(`invites.${how}Title`),
      message: t(`invites.${how}Message`),
      confirmLabel: t(`invites.${how}`),
      danger: how === 'revoke',
    };
    const harmless = expired && how === 'renew';
    if (harmless || (await confirm(question))) writes[how].mutate({ params });
  }

  return (
    <Stack gap="sm">
      {expired ? (
        <Banner
          tone="warning"
          title={t('invites.expiredOn', {
            day: formatDayMonth(invite.expiresOn),
          })}
          message={t('invites.expiredHint')}
        />
      ) : (
        <InviteCode invite={invite} />
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('invites.renew')}
          variant={expired ? 'solid' : 'plain'}
          small
          grow
          busy={writes.renew.isPending}
          onPress={() => endCode('renew')}
        />
        <Button
          label={t('invites.revoke')}
          variant="plain"
          tone="danger"
          small
          grow
          busy={writes.revoke.isPending}
          onPress={() => endCode('revoke')}
        />
      </Row>
      <WriteError write={writes.renew} />
      <WriteError write={writes.revoke} />
    </Stack>
  );
}
