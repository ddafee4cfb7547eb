import type { Invite } from '@aprumo/domain/api/invites';
import { formatDayMonth } from '@aprumo/domain/format/days';
import { formatInviteCode } from '@aprumo/domain/typed/invite-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useService } from '../../../services/services';

/** A pending invite's code, and the ways to hand it over. */
export function InviteCode({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const sharing = useService('sharing');
  const shop = useWorkplace().shop.name;
  const code = formatInviteCode(invite.code);
  const { url } = invite;
  return (
    <Stack>
      <Card tone="accent" gap="xs">
        <Text variant="caption" color="body" align="center">
          {t('invites.code')}
        </Text>
        <Text variant="hero" color="accent" align="center" tabular selectable>
          {code}
        </Text>
        <Text variant="caption" color="body" align="center">
          {t('invites.validUntil', { day: formatDayMonth(invite.expiresOn) })}
        </Text>
      </Card>
      <Row gap="sm" wrap>
        <CopyButton
          label={t('invites.copyCode')}
          text={code}
          copied={t('invites.codeCopied')}
        />
        <CopyButton
          label={t('invites.copyLink')}
          text={url}
          copied={t('invites.linkCopied')}
        />
      </Row>
      <Button
        label={t('invites.send')}
        icon="share-2"
        onPress={() =>
          sharing.shareText(t('invites.message', { shop, url, code }))
        }
      />
    </Stack>
  );
}
